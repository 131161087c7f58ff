import { getModelPartKey, groupEntries } from './paletteGroups';
import { moveItem } from './sortOrder';

// Each function maps the entries of one project, in palette order, to the edited list that the
// store's `editPalette` action stores.

function isInModelPart(entry, modelPart) {
  return getModelPartKey(entry.modelPart) === getModelPartKey(modelPart);
}

export function removeEntry(entries, entryId) {
  return entries.filter(entry => entry.id !== entryId);
}

/** Reverts removeEntry: inserts the removed record at its former index. */
export function restoreEntry(entries, removedEntry) {
  return moveItem(
    [removedEntry, ...removeEntry(entries, removedEntry.id)],
    0,
    removedEntry.sortOrder,
  );
}

/** Sets `{label, modelPart}`. An entry that changes its model part becomes that part's last. */
export function updateEntryFields(entries, entryId, fields) {
  const index = entries.findIndex(entry => entry.id === entryId);
  if (index === -1) {
    return entries;
  }
  const updatedEntries = entries.map(entry =>
    entry.id === entryId ? { ...entry, ...fields } : entry,
  );
  return isInModelPart(entries[index], fields.modelPart)
    ? updatedEntries
    : moveItem(updatedEntries, index, entries.length);
}

/** Moves an entry to `toIndex` within its model part. */
export function moveEntry(entries, entryId, toIndex) {
  return groupEntries(entries).flatMap(group => {
    const fromIndex = group.entries.findIndex(entry => entry.id === entryId);
    return fromIndex === -1 ? group.entries : moveItem(group.entries, fromIndex, toIndex);
  });
}

export function moveModelPart(entries, fromIndex, toIndex) {
  return moveItem(groupEntries(entries), fromIndex, toIndex).flatMap(group => group.entries);
}

/** Renaming to the name of another model part merges the two. */
export function renameModelPart(entries, modelPart, newModelPart) {
  return entries.map(entry =>
    isInModelPart(entry, modelPart) ? { ...entry, modelPart: newModelPart } : entry,
  );
}
