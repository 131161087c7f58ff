import sortBy from 'lodash/sortBy';

export function sortBySortOrder(records) {
  return sortBy(records, 'sortOrder');
}

/** Returns the `sortOrder` that puts a new record after all of `records`. */
export function getNextSortOrder(records) {
  return records.reduce((next, record) => Math.max(next, record.sortOrder + 1), 0);
}

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`, which is clamped. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items];
  movedItems.splice(Math.max(toIndex, 0), 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
