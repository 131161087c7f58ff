import { MAIN_BRAND_IDS } from '../../scripts/catalog/brandTable';
import { buildSearchIndex } from '../../src/modules/catalog/buildSearchIndex';
import { querySearchIndex } from '../../src/modules/catalog/querySearchIndex';
import { normalizeSku } from '../../src/utils/text/normalizeSku';
import { loadFullCatalog } from './loadFullCatalog';

const catalog = loadFullCatalog();
const unusualPaints = catalog
  .getAllPaints()
  .filter(({ name, sku }) => /[^a-z ]/i.test(name) || !/^[a-z]*[.-]?\d*(\.\d+)?$/i.test(sku));

test.each([
  ['red mephiston', { id: 'gw:21-03' }],
  ['warhammer colour nuln', { id: 'gw:24-14' }],
  ['bugmans', { name: "Bugman's Glow" }],
  ['2103', { id: 'gw:21-03' }],
  ['70950', { brandId: 'vallejo', name: 'Black' }],
  ['london gray', { name: 'London Grey' }],
  ['game colour bonewhite', { sku: '72.034' }],
  ['wp3118p', { name: 'Pure Red' }],
  ['tamiya xf 1', { sku: 'XF-1' }],
  ['monument mpa-002', { name: 'Coal Black' }],
  ['abbadon black', { id: 'gw:21-25' }],
  ['mefiston red', { id: 'gw:21-03' }],
  ['null oil 18 ml', { id: 'gw:24-14' }],
  ['vmc black', { sku: '70.950' }],
  ['vallejo blanco hueso', { sku: '72.034' }],
])('the first hit for %j is %j', (text, expected) => {
  const [firstHit] = catalog.searchPaints(text, { limit: 1, favouriteBrandIds: MAIN_BRAND_IDS });

  expect(firstHit).toMatchObject(expected);
});

test.each([
  ['brand, line and name', paint => `${paint.brandName} ${paint.line} ${paint.name}`],
  ['SKU as printed', paint => paint.sku || paint.name],
  ['SKU without punctuation', paint => normalizeSku(paint.sku) || paint.name],
])('a product with unusual characters matches its own %s', (_title, formatQuery) => {
  const unmatchedPaints = unusualPaints.filter(
    paint => querySearchIndex(buildSearchIndex([paint], []), formatQuery(paint)).length === 0,
  );

  expect(unmatchedPaints.map(formatQuery)).toEqual([]);
});
