import clamp from 'lodash/clamp';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createPaintReference, paintReferenceEntries } from '../catalog/paintReference';

export const MAX_QUANTITY = 99;
export const MAX_NOTE_LENGTH = 200;

export const inventoryItemSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  ...paintReferenceEntries,
  quantity: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_QUANTITY)),
  note: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** Returns an item for `paint` with quantity 0 and no note. */
export function createInventoryItem(paint) {
  const timestamp = new Date().toISOString();
  return {
    id: createUuid(),
    ...createPaintReference(paint),
    quantity: 0,
    note: '',
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Returns a copy of `item` with `quantity` and `note` limited to what the schema accepts. */
export function updateInventoryItem(item, { quantity = item.quantity, note = item.note }) {
  return {
    ...item,
    quantity: Number.isFinite(quantity)
      ? clamp(Math.round(quantity), 0, MAX_QUANTITY)
      : item.quantity,
    note: note.slice(0, MAX_NOTE_LENGTH),
    updatedAt: new Date().toISOString(),
  };
}

/** Combines two items of one paint: quantities are summed and distinct notes are joined. */
export function mergeInventoryItems(firstItem, secondItem) {
  const notes = new Set([firstItem.note, secondItem.note].filter(Boolean));
  return updateInventoryItem(firstItem, {
    quantity: firstItem.quantity + secondItem.quantity,
    note: [...notes].join('\n'),
  });
}
