import fc from 'fast-check';
import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { createTestCatalogData } from '../../../test/fixtures/createTestCatalogData';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { buildSearchIndex } from './buildSearchIndex';
import { querySearchIndex } from './querySearchIndex';

/** Returns the indexes in `paintFieldsList` of the hits, best first. */
function searchPaints(paintFieldsList, text, options) {
  const { paints, brands } = createTestCatalogData(paintFieldsList);
  const hits = querySearchIndex(buildSearchIndex(paints, brands), text, options);
  return hits.map(paint => paints.indexOf(paint));
}

describe('matching', () => {
  test.each([
    ['red mephiston', { name: 'Mephiston Red' }],
    ['MEPH R', { name: 'Mephiston Red' }],
    ['olivgrun', { name: 'Olivgrün' }],
    ['márron', { name: 'Marron' }],
    ['bugmans', { name: "Bugman's Glow" }],
    ['bugman’s', { name: 'Bugmans Glow' }],
    ['gray', { name: 'London Grey' }],
    ['grey', { name: 'Ghost Gray' }],
    ['model colou', { line: 'Model Color' }],
    ['bonewhite', { name: 'Bone White' }],
    ['gun metal', { name: 'Gunmetal' }],
    ['крас', { name: 'Красная' }],
    ['70.950', { sku: '70.950' }],
    ['70950', { sku: '70.950' }],
    ['70 950', { sku: '70.950' }],
    ['950', { sku: '70.950' }],
    ['xf1', { sku: 'XF-1' }],
    ['ak-11001', { sku: 'AK11001' }],
    ['9001', { sku: '09001' }],
    ['citadel base red', { name: 'Khorne Red', line: 'Base' }],
    ['gw red', { name: 'Khorne Red' }],
    ['catachan', { aliases: ['Catachan Fleshtone'] }],
    ['mpa-002', { sku: '002', aliases: ['MPA-002'] }],
    ['vmc black', { name: 'Black', line: 'Model Color' }],
    ['blanco hueso', { name: 'Bone White' }],
    ['null oil', { name: 'Nuln Oil' }],
    ['abbadon', { name: 'Abaddon Black' }],
    ['balck', { name: 'Abaddon Black' }],
    ['nuln oil paint 18 ml', { name: 'Nuln Oil' }],
  ])('%j finds %j', (text, paintFields) => {
    expect(searchPaints([{ name: 'Other', brandId: 'vallejo' }, paintFields], text)).toEqual([1]);
  });

  test.each([
    ['', { name: 'Red' }],
    [' (*+ ', { name: 'Red' }],
    ['red blue', { name: 'Red' }],
    ['red', { name: 'Sacred' }],
    ['green', { name: 'Grey' }],
    ['70.951', { sku: '70.950' }],
    ['950', { sku: '99189950267' }],
    ['vallejo red', { name: 'Red', brandId: 'citadel' }],
  ])('%j does not find %j', (text, paintFields) => {
    expect(searchPaints([paintFields], text)).toEqual([]);
  });

  test('words of different paints do not combine into a hit', () => {
    expect(searchPaints([{ name: 'Red' }, { name: 'Blue' }], 'red blue')).toEqual([]);
  });

  test('a misspelling is not considered when a paint matches the text as typed', () => {
    expect(searchPaints([{ name: 'Black' }, { name: 'Blank' }], 'blank')).toEqual([1]);
  });
});

describe('ranking', () => {
  const vallejo = { brandId: 'vallejo' };

  test.each([
    ['an exact name', 'red dark', { name: 'Dark Red Brown' }, { name: 'Dark Red' }],
    ['an exact name after a brand', 'citadel red', { name: 'Red Gore' }, { name: 'Red' }],
    ['an exact name in another spelling', 'matte', { name: 'Matt Black' }, { name: 'Matte' }],
    ['an exact SKU', 'citadel xf 1', { sku: 'XF-11' }, { sku: 'XF-1' }],
    ['an exact name of any brand', 'red', { name: 'Red Gore', ...vallejo }, { name: 'Red' }],
    ['a favourite brand', 'red', { name: 'Red Gore' }, { name: 'Flat Red', ...vallejo }],
    ['a current paint', 'red', { name: 'Red', discontinued: true }, { name: 'Red' }],
    ['the start of a name', 'bl', { name: 'Dark Blue' }, { name: 'Blue' }],
    ['a name rather than a line', 'air', { line: 'Air' }, { name: 'US Air Blue' }],
  ])('%s comes first', (_title, text, secondFields, firstFields) => {
    const options = { favouriteBrandIds: ['vallejo'] };

    expect(searchPaints([secondFields, firstFields], text, options)).toEqual([1, 0]);
  });

  test('a line comes before a brand alias', () => {
    expect(searchPaints([{}, { ...vallejo, line: 'Game Color' }], 'game')).toEqual([1, 0]);
  });

  test('equal hits keep catalog order', () => {
    expect(searchPaints([{ line: 'Base' }, { line: 'Air' }], 'red')).toEqual([0, 1]);
  });
});

describe('properties', () => {
  const { paints, brands } = sampleCatalogData;
  const index = buildSearchIndex(paints, brands);
  const anyPaint = fc.constantFrom(...paints);

  test('prefixes of the words of a paint find it in any order', () => {
    const paintAndWords = anyPaint.chain(paint => {
      const words = `${paint.brandName} ${paint.name} ${paint.sku}`.trim().split(' ');
      return fc.tuple(fc.constant(paint), fc.shuffledSubarray(words, { minLength: 1 }));
    });
    fc.assert(
      fc.property(paintAndWords, fc.integer({ min: 2, max: 12 }), ([paint, words], length) => {
        const text = words.map(word => word.slice(0, length)).join(' ');
        fc.pre(/\w/.test(text));

        expect(querySearchIndex(index, text)).toContain(paint);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a limited result is the start of the unlimited result', () => {
    const anyText = fc
      .tuple(anyPaint, fc.integer({ min: 1, max: 8 }))
      .map(([paint, length]) => paint.name.split(' ').pop().slice(0, length));
    const anyBrandIds = fc.subarray(brands.map(brand => brand.id));
    fc.assert(
      fc.property(anyText, anyBrandIds, fc.nat(8), (text, favouriteBrandIds, limit) => {
        expect(querySearchIndex(index, text, { favouriteBrandIds, limit })).toEqual(
          querySearchIndex(index, text, { favouriteBrandIds }).slice(0, limit),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('arbitrary text gives a list without duplicates', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), text => {
        const hits = querySearchIndex(index, text);

        expect(new Set(hits).size).toBe(hits.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
