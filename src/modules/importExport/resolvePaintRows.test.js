import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import {
  EQUIVALENT_LIST_NAMES,
  readPaintList,
  SIX_PAINTS,
} from '../../../test/fixtures/paintLists';
import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { createCatalog } from '../catalog/createCatalog';
import { createPaintRow } from './paintRow';
import { parsePaintList, parsePaintText } from './parsePaintList';
import { resolvePaintRows, resolvePaintRowsInBatches } from './resolvePaintRows';

// [brand, line, SKU, name]; each paint's id is its SKU, or its name if it has none.
const RECORDS = [
  ['Army Painter', 'Warpaints Air', 'AW1130', 'Plate Mail Metal'],
  ['Army Painter', 'Warpaints', 'WP1130', 'Plate Mail Metal'],
  ['Army Painter', 'Warpaints Fanatic', 'WP3045', 'Pharaoh Guard'],
  ['AMMO by Mig', 'Drybrush', 'AMIG0622', 'Gun Metal'],
  ['Daler-Rowney', 'FW Acrylic Ink', 'D160029011', 'White'],
  ['Daler-Rowney', 'Cryla', 'D125075011', 'White'],
  ['Dirty Down', 'Effects', '', 'Rust Effect'],
  ['Dirty Down', 'Spray', 'AS7', 'Rust'],
  ['Mr Hobby', 'Aqueous', 'H1', 'Gloss White'],
  ['Mr Hobby', 'Aqueous', 'H52', 'Olive Drab (1)'],
  ['Mr Hobby', 'Aqueous', 'H78', 'Olive Drab (2)'],
  ['Pro Acryl', 'Signature', 'S27', 'Flameon Orange Brown'],
  ['Vallejo', 'Model Color', '70.950', 'Black'],
  ['Vallejo', 'Model Color', '70.862', 'Black Grey'],
  ['Vallejo', 'Game Color', '72.051', 'Black'],
  ['Vallejo', 'Game Color', '72.034', 'Bone White'],
];

const catalog = createCatalog({
  meta: { ...sampleCatalogData.meta, paintCount: RECORDS.length },
  brands: [...new Set(RECORDS.map(([name]) => name))].map((name, sortOrder) => ({
    id: name,
    name,
    sortOrder,
    aliases: [],
  })),
  paints: RECORDS.map(([brandName, line, sku, name]) => ({
    ...MEPHISTON_RED,
    id: sku || name,
    brandId: brandName,
    brandName,
    line,
    sku,
    name,
    aliases: [],
  })),
});

/** `cells` is "brand|line|SKU|name|id". */
function resolveRow(cells) {
  const [brand, line, sku, name, paintId] = cells.split('|');
  const row = createPaintRow({ brand, line, sku, name, paintId });
  const [{ status, paints }] = resolvePaintRows(catalog, [row]);
  return { status, paintIds: paints.map(paint => paint.id).sort() };
}

test.each(EQUIVALENT_LIST_NAMES)('%s gives the six paints in the sample catalog', fileName => {
  const rows = parsePaintList(readPaintList(fileName));

  const results = resolvePaintRows(createCatalog(sampleCatalogData), rows);

  expect(results.map(({ status }) => status)).toEqual(SIX_PAINTS.map(() => 'matched'));
  expect(results.map(({ row, paints }) => [paints[0].sku, paints[0].name, row.quantity])).toEqual(
    SIX_PAINTS,
  );
});

test.each([
  ['a shortened brand', 'AMMO||AMIG0622|Gun Metal', 'AMIG0622'],
  ['a punctuated brand', 'Mr. Hobby||H1|Gloss White', 'H1'],
  ['a line given as the brand', 'FW Inks|Acrylic|011|White', 'D160029011'],
  ['a line appended to the brand', 'Vallejo Game Color|||Black', '72.051'],
  ['a punctuated SKU', 'AMMO||A.MIG-0622|Gun Metal', 'AMIG0622'],
  ['a prefixed SKU and a shortened name', 'Pro Acryl||MPA-S27|Orange Brown', 'S27'],
  ['a SKU without its trailing zero', 'Vallejo||70,95|', '70.950'],
  ['a SKU converted to a date', 'Vallejo|Game Color|21-Apr|Black', '72.051'],
  ['a double name', 'Vallejo|||Ivory / Bonewhite', '72.034'],
  ['a misspelled name', 'Army Painter||WP3045|Pharoh Guard', 'WP3045'],
  ['a translated name with its SKU and line', 'Vallejo|Game Color|72.034|Blanco Hueso', '72.034'],
  ['SKU digits and a line', 'Army Painter|Air|1130|Plate Mail Metal', 'AW1130'],
  ['a line that also starts longer lines', 'Army Painter|Warpaints||Plate Mail Metal', 'WP1130'],
  ['a description with a SKU and a pot size', '|||Vallejo 72.051 Black 18 ml', '72.051'],
  ['an exported id', 'Vallejo|||Black|72.051', '72.051'],
  ['an exported id and an edited name', 'Vallejo|||Bone White|72.051', '72.034'],
])('a row with %s is matched', (_, cells, paintId) => {
  expect(resolveRow(cells)).toEqual({ status: 'matched', paintIds: [paintId] });
});

test.each([
  ['SKU digits that two paints share', 'Army Painter||1130|Plate Mail Metal', ['AW1130', 'WP1130']],
  ['a known name and an unknown SKU', 'Army Painter||AW3045|Pharaoh Guard', ['WP3045']],
  ['a known name and another line', 'Army Painter|Air||Pharaoh Guard', ['WP3045']],
  ['a name that two lines share', 'Vallejo|||Black', ['70.950', '72.051']],
  ['a name that also abbreviates another', 'Dirty Down|||Rust', ['AS7', 'Rust Effect']],
  ['the SKU and name of different paints', 'Vallejo||70.950|Bone White', ['70.950', '72.034']],
  ['the SKU of a similar name', 'Vallejo||70.950|Black Grey', ['70.862', '70.950']],
  ['a SKU from another line', 'Vallejo|Game Color|70.950|Black', ['70.950', '72.051']],
  ['an unknown name and only a SKU', 'Vallejo||72.034|Dragon Snot', ['72.034']],
  ['an unknown brand but a known SKU and name', 'Acme||70.950|Black', ['70.950']],
  ['a description with an unknown word', '|||Vallejo Bone White Gloss', ['72.034']],
])('a row with %s is ambiguous', (_, cells, paintIds) => {
  expect(resolveRow(cells)).toEqual({ status: 'ambiguous', paintIds });
});

test.each([
  ['an unknown brand', 'Garage Mix||1|Black'],
  ['an unknown name', 'Vallejo|||Dragon Snot'],
  ['the id of a custom paint', 'Vallejo|||Bone White|custom:1'],
])('a row with %s is unmatched', (_, cells) => {
  expect(resolveRow(cells)).toEqual({ status: 'unmatched', paintIds: [] });
});

test('resolving in batches reports progress and gives the same results', async () => {
  const rows = Array.from({ length: 250 }, () => createPaintRow({ name: 'Bone White' }));
  const onProgress = jest.fn();

  const results = await resolvePaintRowsInBatches(catalog, rows, onProgress);

  expect(results).toEqual(resolvePaintRows(catalog, rows));
  expect(onProgress.mock.calls.flat()).toEqual([0.5, 0.7, 0.9, 1]);
});

test.each([
  ['part of the name', 'Mr Hobby Olive Drab (2)', 'H78', 1],
  ['a quantity', 'Mr Hobby Gloss White (2)', 'H1', 2],
])('a parenthesized digit can be %s', (_, text, expectedSku, expectedQuantity) => {
  expect(resolvePaintRows(catalog, parsePaintText(text))).toMatchObject([
    { status: 'matched', row: { quantity: expectedQuantity }, paints: [{ sku: expectedSku }] },
  ]);
});
