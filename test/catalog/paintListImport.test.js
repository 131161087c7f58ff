import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import identity from 'lodash/identity';
import { formatInventoryCsv } from '../../src/modules/importExport/formatInventoryCsv';
import { MAX_LIST_ROW_COUNT } from '../../src/modules/importExport/listLimits';
import { parsePaintList, parsePaintText } from '../../src/modules/importExport/parsePaintList';
import { resolvePaintRows } from '../../src/modules/importExport/resolvePaintRows';
import { createInventoryItem } from '../../src/modules/inventory/inventoryItem';
import { createRandom } from '../createRandom';
import { createForeignList } from '../fixtures/createForeignList';
import {
  encodeText,
  EQUIVALENT_LIST_NAMES,
  readPaintList,
  simulateSpreadsheetSave,
  SIX_PAINTS,
} from '../fixtures/paintLists';
import { loadFullCatalog } from './loadFullCatalog';

const SEED = 20270111;
const catalog = loadFullCatalog();
const allPaints = catalog.getAllPaints();

function resolveText(text) {
  return resolvePaintRows(catalog, parsePaintText(text));
}

function selectMatched(results) {
  return results.filter(({ status }) => status === 'matched');
}

/** Returns the matched rows whose paint is not the one at the same index of `expectedPaints`. */
function listWrongMatches(results, expectedPaints) {
  return results.flatMap(({ row, status, paints }, index) =>
    status === 'matched' && paints[0] !== expectedPaints[index]
      ? [{ row, actualId: paints[0].id, expectedId: expectedPaints[index].id }]
      : [],
  );
}

test.each(EQUIVALENT_LIST_NAMES)('%s gives the six paints', fileName => {
  const results = resolvePaintRows(catalog, parsePaintList(readPaintList(fileName)));

  expect(
    selectMatched(results).map(({ row, paints: [paint] }) => [paint.sku, paint.name, row.quantity]),
  ).toEqual(SIX_PAINTS);
});

test('no row of conflicts.csv is matched', () => {
  const results = resolvePaintRows(catalog, parsePaintList(readPaintList('conflicts.csv')));

  expect(results.map(({ status }) => status)).toEqual([
    'ambiguous',
    'ambiguous',
    'ambiguous',
    'unmatched',
  ]);
});

describe('a list of 5,000 paints in foreign spellings', () => {
  const paints = createRandom(SEED).pickItems(allPaints, 5000);
  const results = resolveText(createForeignList(paints, SEED));

  test('matches at least 95% of its rows', () => {
    expect(selectMatched(results).length / paints.length).toBeGreaterThanOrEqual(0.95);
  });

  test('matches no row wrongly', () => {
    expect(listWrongMatches(results, paints)).toEqual([]);
  });
});

test('a row with the SKU of one paint and the name of another in its line is not matched', () => {
  const random = createRandom(SEED);
  const lines = Object.values(
    groupBy(
      allPaints.filter(paint => paint.sku !== ''),
      paint => `${paint.brandId} ${paint.line}`,
    ),
  );
  const rows = lines
    .filter(paints => paints.length >= 20)
    .flatMap(paints => chunk(random.pickItems(paints, 10), 2))
    .filter(([first, second]) => first.sku !== second.sku)
    .filter(
      ([first, second]) => !first.name.includes(second.name) && !second.name.includes(first.name),
    )
    .map(([first, second]) => ({
      brand: first.brandName,
      line: first.line,
      sku: first.sku,
      name: second.name,
    }));

  expect(rows.length).toBeGreaterThan(1000);
  expect(selectMatched(resolvePaintRows(catalog, rows)).map(({ row }) => row)).toEqual([]);
});

test('a pasted "brand line name" is never matched to another paint', () => {
  const paints = createRandom(SEED).pickItems(allPaints, 3000);

  const results = resolveText(
    paints.map(paint => `${paint.brandName} ${paint.line} ${paint.name}`).join('\n'),
  );

  expect(listWrongMatches(results, paints)).toEqual([]);
});

test.each([
  ['as written', identity],
  ['saved again by a spreadsheet', simulateSpreadsheetSave],
])('an export of every catalog paint, %s, resolves to the same paints', (_, transformText) => {
  const importedIds = chunk(allPaints, MAX_LIST_ROW_COUNT).flatMap(paints => {
    const text = transformText(formatInventoryCsv(catalog, paints.map(createInventoryItem)));
    const results = resolvePaintRows(catalog, parsePaintList(encodeText(text)));
    return selectMatched(results).map(result => result.paints[0].id);
  });

  expect(importedIds.sort()).toEqual(allPaints.map(paint => paint.id).sort());
});
