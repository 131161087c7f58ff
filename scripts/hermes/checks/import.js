import mapValues from 'lodash/mapValues';
import { createCatalog } from '../../../src/modules/catalog/createCatalog';
import { parsePaintList } from '../../../src/modules/importExport/parsePaintList';
import { resolvePaintRows } from '../../../src/modules/importExport/resolvePaintRows';
import { assertEqual, collectCheckResults } from '../assertions';

const EXPECTED_ROWS = [
  ['matched', 'citadel', '21-04', 2],
  ['matched', 'citadel', '24-14', 1],
  ['matched', 'vallejo', '70.950', 3],
  ['matched', 'vallejo', '72.034', 1],
  ['matched', 'army-painter', 'WP3118', 1],
  ['matched', 'monument-pro-acryl', '002', 1],
];

function summarizeResolution({ status, paints: [paint], row }) {
  return [status, paint?.brandId, paint?.sku, row.quantity];
}

export function runSuite({ catalogData, paintListFiles }) {
  const catalog = createCatalog(catalogData);
  const resolveList = bytes => resolvePaintRows(catalog, parsePaintList(bytes));
  const { 'conflicts.csv': conflictBytes, ...sixPaintFiles } = paintListFiles;

  return collectCheckResults({
    ...mapValues(
      sixPaintFiles,
      bytes => () => assertEqual(resolveList(bytes).map(summarizeResolution), EXPECTED_ROWS),
    ),
    'no row of conflicts.csv is matched': () =>
      assertEqual(
        resolveList(conflictBytes).map(({ status }) => status === 'matched'),
        [false, false, false, false],
      ),
  });
}
