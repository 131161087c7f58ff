import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { KHORNE_RED, MEPHISTON_RED, VALLEJO_BLACK } from '../../../test/fixtures/paints';
import { formatShoppingList, groupShoppingPaints } from './shoppingList';

function formatPaints(paints) {
  return formatShoppingList(groupShoppingPaints(paints, sampleCatalogData.brands));
}

test('the text groups paints by brand and sorts them by name', () => {
  expect(formatPaints([VALLEJO_BLACK, MEPHISTON_RED, KHORNE_RED]).split('\n')).toEqual([
    'Citadel',
    '- Khorne Red (Base, 21-04)',
    '- Mephiston Red (Base, 21-03)',
    '',
    'Vallejo',
    '- Black (Model Color, 70.950)',
  ]);
});

test('a paint with no line and no SKU is listed by name alone', () => {
  const paint = { ...KHORNE_RED, line: '', sku: '' };

  expect(formatPaints([paint])).toBe('Citadel\n- Khorne Red');
});
