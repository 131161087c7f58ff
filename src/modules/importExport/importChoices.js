import { isExportedCustomPaint } from './customPaintRows';

// A choice says what an import does with one row. An undecided row has none (null) and is skipped.
export const CUSTOM_CHOICE = { type: 'custom' };
export const SKIP_CHOICE = { type: 'skip' };

export function createPaintChoice(paint) {
  return { type: 'paint', paint };
}

export function isImportedChoice(choice) {
  return choice !== null && choice.type !== 'skip';
}

function createReviewEntry({ row, status, paints }, id) {
  if (status === 'matched')
    return { id, row, status, paints, choice: createPaintChoice(paints[0]) };
  // An export describes its custom paints fully, so they need no decision.
  if (isExportedCustomPaint(row))
    return { id, row, status: 'matched', paints, choice: CUSTOM_CHOICE };
  return { id, row, status, paints, choice: null };
}

/** Returns `[{id, row, status, paints, choice}]` for the results of `resolvePaintRows`. */
export function createReviewEntries(results) {
  return results.map(createReviewEntry);
}

/** Returns `[[entryId, choice]]` for undecided entries: the first candidate, or a custom paint. */
export function listBulkDecisions(entries) {
  return entries
    .filter(({ choice }) => choice === null)
    .map(({ id, paints: [paint] }) => [id, paint ? createPaintChoice(paint) : CUSTOM_CHOICE]);
}
