import * as v from 'valibot';
import { canonicalizePaintReference } from '../catalog/paintReference';
import { mapPaintReferences, paletteEntrySchema } from './paletteEntry';
import { projectSchema } from './project';
import { projectPhotoSchema } from './projectPhoto';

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
    const canonicalizeReference = reference => canonicalizePaintReference(catalog, reference);
    return {
      ...data,
      entries: data.entries.map(entry => mapPaintReferences(entry, canonicalizeReference)),
    };
  },
};
