import sortBy from 'lodash/sortBy';
import { createColorFromHex } from './createColor';
import { getColorSortKey } from './getColorSortKey';

function sortHexes(hexes) {
  return sortBy(hexes, hex => getColorSortKey(createColorFromHex(hex).lab));
}

test.each([
  [
    'hues run from red to pink',
    ['#C01411', '#ED8022', '#FFD900', '#1E7331', '#1F56A7', '#662D91', '#E060A0'],
  ],
  ['one hue runs from dark to light', ['#0D2B5C', '#1F56A7', '#8FB4E6']],
  ['neutrals follow every hue', ['#E060A0', '#000000', '#808080', '#FFFFFF']],
  ['a product with no color is last', ['#FFFFFF', null]],
])('%s', (_, expectedHexes) => {
  expect(sortHexes([...expectedHexes].reverse())).toEqual(expectedHexes);
});
