import noop from 'lodash/noop';
import uniq from 'lodash/uniq';
import { mapInBatches } from '../../utils/mapInBatches';
import { AGREEMENT } from './agreement';
import { compareNames, parseName } from './compareNames';
import { compareSkus, parseRowSku } from './compareSkus';
import { cachePaintKeys } from './createPaintLookup';
import { isExportedCustomPaint } from './customPaintRows';
import { getImportIndex } from './getImportIndex';
import { matchRowDescription } from './matchRowDescription';
import { matchRowFields } from './matchRowFields';

const MAX_CANDIDATE_COUNT = 12;
const PAINT_BATCH_SIZE = 1000;
const ROW_BATCH_SIZE = 100;
const NO_RESULT = { matches: [], candidates: [] };

/** Returns the paint of an exported row's id, unless the row was edited to name another paint. */
function findExportedPaint(catalog, row) {
  const paint = row.paintId ? catalog.getPaintById(row.paintId) : null;
  if (!paint) return null;
  const isSamePaint =
    (row.name === paint.name || compareNames(parseName(row.name), paint) >= AGREEMENT.alias) &&
    compareSkus(parseRowSku(row.sku), paint) !== AGREEMENT.different;
  return isSamePaint ? paint : null;
}

/** Another brand's paint is never a match, and a candidate only if both SKU and name agree. */
function matchUnknownBrand(index, row) {
  const rowName = parseName(row.name);
  const candidates = parseRowSku(row.sku)
    .keys.flatMap(index.getCatalogLookup().findBySku)
    .filter(paint => compareNames(rowName, paint) >= AGREEMENT.alias);
  return { matches: [], candidates };
}

function matchRow(catalog, row) {
  const exportedPaint = findExportedPaint(catalog, row);
  if (exportedPaint) return { matches: [exportedPaint], candidates: [] };
  if (isExportedCustomPaint(row)) return NO_RESULT;

  const index = getImportIndex(catalog);
  const scope = index.findBrandScope(row.brand);
  if (!scope) return matchUnknownBrand(index, row);

  const scopedRow = { ...row, line: `${scope.impliedLine} ${row.line}`.trim() };
  const fieldResult = matchRowFields(scope.lookup, scopedRow);
  if (fieldResult.matches.length > 0 || row.sku !== '') return fieldResult;

  const { matches, candidates } = matchRowDescription(index, scope.lookup, scopedRow);
  return { matches, candidates: [...fieldResult.candidates, ...candidates] };
}

/** Moves a parenthesized quantity back into the name, if that gives the name of a paint. */
function restoreNumberedName(catalog, row) {
  const suffix = `(${row.quantity})`;
  const numberedRow = { ...row, name: `${row.name} ${suffix}`, quantity: 1 };
  const { matches } = matchRow(catalog, numberedRow);
  return matches.some(paint => paint.name.endsWith(suffix)) ? numberedRow : row;
}

function resolvePaintRow(catalog, parsedRow) {
  const row = parsedRow.hasParenthesizedQuantity
    ? restoreNumberedName(catalog, parsedRow)
    : parsedRow;
  const { matches, candidates } = matchRow(catalog, row);
  if (matches.length === 1) return { row, status: 'matched', paints: matches };

  const paints = uniq(matches.length > 0 ? matches : candidates).slice(0, MAX_CANDIDATE_COUNT);
  return { row, status: paints.length > 0 ? 'ambiguous' : 'unmatched', paints };
}

/**
 * Returns `[{row, status, paints}]` in the order of `rows`. `status` is `matched` with one paint,
 * `ambiguous` with candidates for the painter to choose from, or `unmatched` with none.
 */
export function resolvePaintRows(catalog, rows) {
  return rows.map(row => resolvePaintRow(catalog, row));
}

function listPaintsToIndex(catalog, rows) {
  const { findBrandScope } = getImportIndex(catalog);
  const brandTexts = uniq(rows.filter(row => !row.paintId).map(row => row.brand));
  const lookups = uniq(brandTexts.map(brandText => findBrandScope(brandText)?.lookup));
  return uniq(lookups.flatMap(lookup => lookup?.paints ?? []));
}

/** Like `resolvePaintRows`, but reports progress (0 to 1) and yields between batches. */
export async function resolvePaintRowsInBatches(catalog, rows, onProgress = noop) {
  await mapInBatches(listPaintsToIndex(catalog, rows), cachePaintKeys, {
    batchSize: PAINT_BATCH_SIZE,
    onProgress: progress => onProgress(progress / 2),
  });
  return mapInBatches(rows, row => resolvePaintRow(catalog, row), {
    batchSize: ROW_BATCH_SIZE,
    onProgress: progress => onProgress((1 + progress) / 2),
  });
}
