import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { createEntryRecord } from './paletteEntry';
import { getProjectEntries } from './projectSelectors';

const GENERATED_FIELDS = ['id', 'sortOrder'];

/** True if the project of `photo` already has an identical entry for each of its `drafts`. */
export function containsDrafts(projectsState, photo, drafts) {
  const storedEntries = getProjectEntries(projectsState, photo.projectId).map(entry =>
    omit(entry, GENERATED_FIELDS),
  );
  return drafts.every(draft => {
    const entry = createEntryRecord(photo.projectId, { ...draft, photoId: photo.id });
    const fields = omit(entry, GENERATED_FIELDS);
    return storedEntries.some(storedFields => isEqual(storedFields, fields));
  });
}
