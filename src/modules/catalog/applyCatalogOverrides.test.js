import { createTestCatalogData } from '../../../test/fixtures/createTestCatalogData';
import { createColorFromHex } from '../../utils/color/createColor';
import { applyCatalogOverrides } from './applyCatalogOverrides';
import { createCatalog } from './createCatalog';

const BARCODE = '5011921196159';
const CUSTOM_RECORD = {
  id: 'custom:1',
  brandName: 'Garage Mix',
  name: 'Red',
  paintType: 'opaque',
  hex: '#AA0000',
};
const CORRECTION = { paintId: 'paint-0', hex: '#112233' };

const catalogData = createTestCatalogData([
  { name: 'Mephiston Red', barcodes: [BARCODE], formerIds: ['former-id'] },
  { name: 'Unknown Blue', ...createColorFromHex(null), isMatchable: false },
  { name: 'Green Spray', isMatchable: false },
]);
const baseCatalog = createCatalog(catalogData);

function createOverriddenCatalog(overrides) {
  return applyCatalogOverrides(baseCatalog, overrides);
}

test('getAllPaints keeps its identity when no paint is added or corrected', () => {
  const catalog = createOverriddenCatalog({ barcodeLinks: [{ barcode: '1', paintId: 'paint-0' }] });

  expect(catalog.getAllPaints()).toBe(baseCatalog.getAllPaints());
});

test('a change of overrides does not index the base paints again', () => {
  const readField = jest.fn(Reflect.get);
  const [first, second, third] = catalogData.paints;
  const paints = [first, new Proxy(second, { get: readField }), third];
  const catalog = createCatalog({ ...catalogData, paints });
  catalog.searchPaints('mephiston');
  readField.mockClear();

  applyCatalogOverrides(catalog, { customPaints: [CUSTOM_RECORD] }).searchPaints('mephiston');

  expect(readField).not.toHaveBeenCalled();
});

describe('custom paints', () => {
  const catalog = createOverriddenCatalog({ customPaints: [CUSTOM_RECORD] });

  test('getAllPaints lists them', () => {
    expect(catalog.getAllPaints()).toContain(catalog.getPaintById('custom:1'));
  });

  test('getBrands lists their brand last', () => {
    expect(catalog.getBrands().map(({ name }) => name)).toEqual([
      'Citadel',
      'Vallejo',
      'Garage Mix',
    ]);
  });

  test('searchPaints ranks them together with catalog paints', () => {
    expect(catalog.searchPaints('red').map(({ id }) => id)).toEqual(['custom:1', 'paint-0']);
  });

  test('searchPaints ranks an exact catalog name before an inexact custom one', () => {
    const customPaints = [{ ...CUSTOM_RECORD, name: 'Mephiston Red Mix' }];

    const hits = createOverriddenCatalog({ customPaints }).searchPaints('mephiston red');

    expect(hits.map(({ id }) => id)).toEqual(['paint-0', 'custom:1']);
  });

  test('searchPaints applies the limit to the merged result', () => {
    expect(catalog.searchPaints('red', { limit: 1 })).toHaveLength(1);
  });
});

describe('color overrides', () => {
  const catalog = createOverriddenCatalog({ colorOverrides: [CORRECTION] });

  test.each([
    ['getAllPaints', () => catalog.getAllPaints()[0]],
    ['getPaintById', () => catalog.getPaintById('former-id')],
    ['findPaintByBarcode', () => catalog.findPaintByBarcode(BARCODE)],
    ['searchPaints', () => catalog.searchPaints('mephiston')[0]],
  ])('%s returns the corrected color', (_name, getPaint) => {
    expect(getPaint()).toMatchObject({
      ...createColorFromHex(CORRECTION.hex),
      isColorCorrected: true,
      catalogHex: catalogData.paints[0].hex,
    });
  });

  test.each([
    ['makes a paint without a color matchable', 'paint-1', true],
    ['leaves a spray unmatchable', 'paint-2', false],
  ])('a correction %s', (_title, paintId, expected) => {
    const colorOverrides = [{ ...CORRECTION, paintId }];

    expect(createOverriddenCatalog({ colorOverrides }).getPaintById(paintId).isMatchable).toBe(
      expected,
    );
  });

  test('an override of an unknown paint adds no paint', () => {
    const colorOverrides = [{ ...CORRECTION, paintId: 'removed' }];

    expect(createOverriddenCatalog({ colorOverrides }).getPaintById('removed')).toBeNull();
  });
});

describe('barcode links', () => {
  test('a linked code finds its paint in UPC-A form too', () => {
    const barcodeLinks = [{ barcode: '0012345678905', paintId: 'paint-1' }];

    expect(createOverriddenCatalog({ barcodeLinks }).findPaintByBarcode('012345678905').id).toBe(
      'paint-1',
    );
  });

  test('a link to a removed paint falls back to the catalog', () => {
    const barcodeLinks = [{ barcode: BARCODE, paintId: 'removed' }];

    expect(createOverriddenCatalog({ barcodeLinks }).findPaintByBarcode(BARCODE).id).toBe(
      'paint-0',
    );
  });
});
