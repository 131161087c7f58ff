import { findBrandByName } from '../../src/modules/catalog/findBrandByName';
import { FINISHES } from '../../src/modules/catalog/paintType';
import { loadFullCatalog } from './loadFullCatalog';

const catalog = loadFullCatalog();
const paints = catalog.getAllPaints();
const barcodeEntries = paints.flatMap(paint => paint.barcodes.map(barcode => ({ barcode, paint })));

function findUnresolvedBarcodes(entries) {
  return entries.filter(({ barcode, paint }) => catalog.findPaintByBarcode(barcode) !== paint);
}

test('the catalog has at least 27,500 products, 60 brands and 23,000 barcodes', () => {
  expect(paints.length).toBeGreaterThanOrEqual(27500);
  expect(catalog.getBrands().length).toBeGreaterThanOrEqual(60);
  expect(barcodeEntries.length).toBeGreaterThanOrEqual(23000);
});

test('the two Citadel files merge into 663 products', () => {
  expect(paints.filter(paint => paint.brandId === 'citadel')).toHaveLength(663);
});

test('every barcode finds its paint', () => {
  expect(findUnresolvedBarcodes(barcodeEntries)).toEqual([]);
});

test('every barcode that has a 12-digit UPC-A form finds its paint in that form', () => {
  const upcEntries = barcodeEntries
    .filter(({ barcode }) => /^0\d{12}$/.test(barcode))
    .map(({ barcode, paint }) => ({ barcode: barcode.slice(1), paint }));

  expect(upcEntries.length).toBeGreaterThan(1000);
  expect(findUnresolvedBarcodes(upcEntries)).toEqual([]);
});

test('every id and former id resolves to its paint', () => {
  const unresolvedPaints = paints.filter(paint =>
    [paint.id, ...(paint.formerIds ?? [])].some(id => catalog.getPaintById(id) !== paint),
  );

  expect(unresolvedPaints).toEqual([]);
});

test('every brand name and alias resolves to its own brand', () => {
  const brands = catalog.getBrands();

  const ambiguousNames = brands.flatMap(brand =>
    [brand.name, ...brand.aliases].filter(name => findBrandByName(brands, name) !== brand),
  );

  expect(ambiguousNames).toEqual([]);
});

test('every finish is a known one', () => {
  expect(new Set(paints.map(paint => paint.finish))).toEqual(new Set(FINISHES));
});

test('every matchable paint has a color', () => {
  expect(paints.filter(paint => paint.isMatchable && !paint.lab)).toEqual([]);
});

test('no line that is named after a non-acrylic medium is matchable', () => {
  const mediumPattern =
    /spray|enamel|lacquer|marker|pencil|\boils?\b|watercolor|varnish|texture|glass/i;

  expect(paints.filter(paint => paint.isMatchable && mediumPattern.test(paint.line))).toEqual([]);
});

test('Mephiston Red Base appears once and is not discontinued', () => {
  const matches = paints.filter(({ name, line }) => name === 'Mephiston Red' && line === 'Base');

  expect(matches).toMatchObject([{ id: 'gw:21-03', sku: '21-03', discontinued: false }]);
});
