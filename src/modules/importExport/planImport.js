import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { convertCustomRecordToPaint } from '../catalog/customPaint';
import { MAX_NOTE_LENGTH, MAX_QUANTITY, updateInventoryItem } from '../inventory/inventoryItem';
import { createCustomRecordRegistry } from './customPaintRows';
import { isImportedChoice } from './importChoices';

export const IMPORT_MODES = ['set', 'add'];

function groupRowsByPaint(entries, getCustomPaint) {
  const groups = new Map();
  for (const { row, choice } of entries.filter(entry => isImportedChoice(entry.choice))) {
    const paint = choice.paint ?? getCustomPaint(row);
    if (!groups.has(paint.id)) groups.set(paint.id, { paint, rows: [] });
    groups.get(paint.id).rows.push(row);
  }
  return [...groups.values()];
}

/** Returns the unlimited `{quantity, note}` of one paint. A list without a note erases none. */
function combineRows(rows, item, mode) {
  const sources = mode === 'add' && item ? [item, ...rows] : rows;
  const notes = uniq(sources.map(source => source.note).filter(Boolean));
  return {
    quantity: sumBy(sources, 'quantity'),
    note: notes.length > 0 ? notes.join('\n') : (item?.note ?? ''),
  };
}

function isItemUnchanged(item, changes) {
  const { quantity, note } = updateInventoryItem(item, changes);
  return quantity === item.quantity && note === item.note;
}

/**
 * Returns `{updates, customPaints, report}`: each paint's `{paint, changes}`, every custom record
 * after the import, and the figures that the review shows.
 *
 * @param entries `[{row, choice}]`; see importChoices.js. Rows of one paint are summed.
 * @param options.mode `set` replaces a paint's quantity and `add` increases it.
 * @param options.defaultBrandName The brand of a custom paint whose row has none.
 */
export function planImport(entries, { items, customPaints, brands, mode, defaultBrandName }) {
  const registry = createCustomRecordRegistry(customPaints, defaultBrandName);
  const groups = groupRowsByPaint(entries, row =>
    convertCustomRecordToPaint(registry.findOrCreateRecord(row), brands),
  );
  const itemsByPaintId = new Map(items.map(item => [item.paintId, item]));
  const updates = [];
  const report = {
    paints: groups.map(({ paint }) => paint),
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCount: entries.length - sumBy(groups, 'rows.length'),
    cappedPaints: [],
    shortenedNotePaints: [],
  };

  for (const { paint, rows } of groups) {
    const item = itemsByPaintId.get(paint.id);
    const changes = combineRows(rows, item, mode);
    if (changes.quantity > MAX_QUANTITY) report.cappedPaints.push(paint);
    if (changes.note.length > MAX_NOTE_LENGTH) report.shortenedNotePaints.push(paint);

    if (item && isItemUnchanged(item, changes)) {
      report.unchangedCount += 1;
    } else {
      report[item ? 'updatedCount' : 'addedCount'] += 1;
      updates.push({ paint, changes });
    }
  }
  return { updates, customPaints: registry.getRecords(), report };
}
