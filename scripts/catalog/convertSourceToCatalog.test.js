import { convertSourceToCatalog } from './convertSourceToCatalog';

const MANIFEST = { commit: 'abcdef0123', commitDate: '2027-01-02' };

function createBrandFile(brandSlug, products) {
  const paints = products.map(({ details, ...fields }, index) => ({
    id: `${brandSlug}/${index}`,
    name: 'Red',
    status: 'current',
    role: 'colour',
    ...fields,
    details: { set: 'Base', hex: '#FF0000', type: 'Standard', ...details },
  }));
  return { brand: brandSlug, brandSlug, paints };
}

function convertProducts(brandSlug, ...products) {
  return convertSourceToCatalog([createBrandFile(brandSlug, products)], MANIFEST).paints;
}

describe('merging', () => {
  test('the releases of a Citadel lineage become one paint with the newest data', () => {
    const oldRelease = { name: 'Old Red', status: 'discontinued', supersededBy: 'new', ean: '1' };
    const brandFiles = [
      createBrandFile('citadel-colour', [{ lineage: 'gw:21-03', ...oldRelease }]),
      createBrandFile('warhammer-colour', [
        { lineage: 'gw:21-03', ean: '2', skus: [{ ean: '3' }] },
      ]),
    ];

    expect(convertSourceToCatalog(brandFiles, MANIFEST).paints).toMatchObject([
      {
        id: 'gw:21-03',
        brandId: 'citadel',
        name: 'Red',
        sku: '21-03',
        discontinued: false,
        barcodes: ['2', '3', '1'],
        aliases: ['Old Red'],
        formerIds: ['warhammer-colour/0', 'citadel-colour/0'],
      },
    ]);
  });

  test('a product that is listed twice becomes one paint', () => {
    const product = { productCode: '72.483', ean: '1' };

    expect(convertProducts('vallejo', product, product)).toMatchObject([{ barcodes: ['1'] }]);
  });

  test('another bottle size becomes an alias of the standard one', () => {
    const sizes = [{ name: 'Red 200 ml', productCode: '63.005' }, { productCode: '62.005' }];

    expect(convertProducts('vallejo', ...sizes)).toMatchObject([
      { name: 'Red', sku: '62.005', aliases: ['63.005'] },
    ]);
  });

  test('products with one name and different codes stay separate', () => {
    expect(convertProducts('vallejo', { productCode: '1' }, { productCode: '2' })).toHaveLength(2);
  });
});

test('an upcoming product is skipped', () => {
  expect(convertProducts('example', { status: 'upcoming' })).toEqual([]);
});

test('suspected-discontinued counts as discontinued', () => {
  expect(convertProducts('example', { status: 'suspected-discontinued' })[0].discontinued).toBe(
    true,
  );
});

test('a Citadel Shade takes the middle stop of its gradient', () => {
  const stops = ['#FFFFFF', '#808080', '#000000'].map(hex => ({ hex }));
  const details = { set: 'Shade', gradient: { stops } };

  expect(convertProducts('citadel-colour', { details })[0].hex).toBe('#808080');
});

test.each([
  ['army-painter', 'WP3001P', 'WP3001'],
  ['reaper', '9412', '09412'],
  ['ammo-mig', 'AMIG0022', 'A.MIG-0022'],
  ['citadel-colour', '99189999187', ''],
  ['vallejo', undefined, ''],
])('the %s code %j has the SKU %j', (brandSlug, productCode, expected) => {
  expect(convertProducts(brandSlug, { productCode })[0].sku).toBe(expected);
});

test.each([
  ['army-painter', { details: { set: 'Speedpaint Set 2.0' } }, 'Speedpaint 2.0'],
  ['example', { details: { set: 'Enamels (50 ml) - Gloss' } }, 'Enamels - Gloss'],
  ['monument-pro-acryl', { details: { set: 'Pro Acryl 1-Step' } }, '1-Step'],
  [
    'vallejo',
    { productCode: '77.141', details: { set: 'True Metallic Metal' } },
    'True Metallic Metal Shade',
  ],
])('the %s product %j has the line %j', (brandSlug, product, expected) => {
  expect(convertProducts(brandSlug, product)[0].line).toBe(expected);
});

test.each([
  [{}, 'matte'],
  [{ finish: 'Satin' }, 'satin'],
  [{ effects: ['pearl'] }, 'metallic'],
  [{ type: 'Ink', opacity: 'transparent' }, 'wash'],
  [{ type: 'Ink', finish: 'Metallic' }, 'metallic'],
  [{ type: 'Contrast', finish: 'Metallic' }, 'contrast'],
  [{ opacity: 'transparent' }, 'other'],
  [{ effects: ['fluorescent'] }, 'other'],
  [{ type: 'Technical' }, 'other'],
])('the details %j give the finish %s', (details, expected) => {
  expect(convertProducts('example', { details })[0].finish).toBe(expected);
});

test('an acrylic color is matchable', () => {
  expect(convertProducts('example', {})[0].isMatchable).toBe(true);
});

test.each([
  ['example', { role: 'medium' }],
  ['example', { madeFor: 'fabric' }],
  ['example', { details: { hex: '' } }],
  ['example', { details: { hexBasis: 'estimate' } }],
  ['example', { details: { container: 'spray' } }],
  ['example', { details: { effects: ['glitter'] } }],
  ['hataka', { details: { set: 'Orange Line' } }],
  ['army-painter', { productCode: 'WP3165P' }],
])('the %s product %j is not matchable', (brandSlug, product) => {
  expect(convertProducts(brandSlug, product)[0].isMatchable).toBe(false);
});
