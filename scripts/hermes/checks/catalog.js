import { createCatalog } from '../../../src/modules/catalog/createCatalog';
import { matchLabelText } from '../../../src/modules/scanning/matchLabelText';
import { assertAtLeast, assertEqual, collectCheckResults } from '../assertions';

export function runSuite({ catalogData }) {
  const catalog = createCatalog(catalogData);
  const findFirstPaint = text => catalog.searchPaints(text, { limit: 5 })[0];

  return collectCheckResults({
    'the catalog has at least 27,500 products': () =>
      assertAtLeast(catalog.getAllPaints().length, 27500),
    'a paint is found by id': () =>
      assertEqual(catalog.getPaintById('gw:21-03').name, 'Mephiston Red'),
    'a paint is found by barcode': () =>
      assertEqual(catalog.findPaintByBarcode('8429551709507').sku, '70.950'),
    'an unknown barcode gives null': () =>
      assertEqual(catalog.findPaintByBarcode('4006381333931'), null),
    'search takes prefixes in any order': () =>
      assertEqual(findFirstPaint('red meph').name, 'Mephiston Red'),
    'search ignores accents and apostrophes': () =>
      assertEqual(findFirstPaint('búgmans glow').name, "Bugman's Glow"),
    'search takes a SKU with no punctuation': () =>
      assertEqual(findFirstPaint('vallejo 70950').sku, '70.950'),
    'label text finds its paint': () =>
      assertEqual(matchLabelText(catalog, 'CITADEL\nBASE\nMEPHISTON RED')[0].paint.id, 'gw:21-03'),
  });
}
