import { KHORNE_RED } from '../../../test/fixtures/paints';
import { sortPaints } from './sortPaints';

function sortValues(field, values) {
  const paints = values.map(value => ({ ...KHORNE_RED, [field]: value }));
  return sortPaints(paints, field).map(paint => paint[field]);
}

test('SKUs sort by numeric value, with empty ones last', () => {
  expect(sortValues('sku', ['', 'XF-10', 'XF-2'])).toEqual(['XF-2', 'XF-10', '']);
});

test('names sort without regard to case or accents', () => {
  expect(sortValues('name', ['Zinc', 'Ébano', 'amber'])).toEqual(['amber', 'Ébano', 'Zinc']);
});
