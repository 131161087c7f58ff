import * as v from 'valibot';
import { canonicalizePaintReference } from '../catalog/paintReference';
import { paletteEntrySchema } from './paletteEntry';
import { projectSchema } from './project';
import { projectPhotoSchema } from './projectPhoto';

function canonicalizeEntry(entry, catalog) {
  if (!entry.mixture) {
    return canonicalizePaintReference(catalog, entry);
  }
  const components = entry.mixture.components.map(component =>
    canonicalizePaintReference(catalog, component),
  );
  return { ...entry, mixture: { ...entry.mixture, components } };
}

export const projectsDocument = {
  name: 'projects',
  version: 1,
  migrations: [],
  schema: v.object({
    projects: v.array(projectSchema),
    photos: v.array(projectPhotoSchema),
    entries: v.array(paletteEntrySchema),
  }),
  canonicalize(data, catalog) {
    return { ...data, entries: data.entries.map(entry => canonicalizeEntry(entry, catalog)) };
  },
};
