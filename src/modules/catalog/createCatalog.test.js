import { createTestCatalogData } from '../../../test/fixtures/createTestCatalogData';
import { createCatalog } from './createCatalog';

const catalogData = createTestCatalogData([
  { formerIds: ['former-id'] },
  { barcodes: ['0628504411025'] },
  {},
]);
const { meta, paints } = catalogData;

test('getPaintById returns the paint with that id', () => {
  expect(createCatalog(catalogData).getPaintById('paint-1')).toBe(paints[1]);
});

test('getPaintById resolves a former id', () => {
  expect(createCatalog(catalogData).getPaintById('former-id')).toBe(paints[0]);
});

test('getPaintById returns null for an unknown id', () => {
  expect(createCatalog(catalogData).getPaintById('constructor')).toBeNull();
});

test.each(['0628504411025', '628504411025', ' 0 628504-411025 '])(
  'findPaintByBarcode finds the paint by %j',
  barcode => {
    expect(createCatalog(catalogData).findPaintByBarcode(barcode)).toBe(paints[1]);
  },
);

test.each(['', '62850441102', '6285044110250'])(
  'findPaintByBarcode returns null for %j',
  barcode => {
    expect(createCatalog(catalogData).findPaintByBarcode(barcode)).toBeNull();
  },
);

test('createCatalog reads no paint between the first and the last', () => {
  const readField = jest.fn(Reflect.get);
  const observedPaint = new Proxy(paints[1], { get: readField });

  createCatalog({ ...catalogData, paints: [paints[0], observedPaint, paints[2]] });

  expect(readField).not.toHaveBeenCalled();
});

test.each([
  ['null', null],
  ['an empty object', {}],
  ['no brands', { meta, paints }],
  ['no paints', { ...catalogData, meta: { ...meta, paintCount: 0 }, paints: [] }],
  ['a truncated paint list', { ...catalogData, paints: paints.slice(1) }],
  ['records of another shape', { ...catalogData, paints: [{}, {}, {}] }],
])('createCatalog throws catalogInvalid for %s', (_title, invalidData) => {
  expect(() => createCatalog(invalidData)).toThrow(
    expect.objectContaining({ code: 'catalogInvalid' }),
  );
});
