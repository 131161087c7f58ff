import sortBy from 'lodash/sortBy';
import { getColorSortKey } from '../../utils/color/getColorSortKey';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { normalizeText } from '../../utils/text/normalizeText';

/** Pads each number, so that "XF-2" sorts before "XF-10". */
export function getTextSortKey(text) {
  return normalizeText(text).replace(/\d+/g, digits => digits.padStart(8, '0'));
}

const getNameSortKey = memoizeByReference(paint => getTextSortKey(`${paint.name} ${paint.line}`));

const SORT_KEY_GETTERS = {
  color: paint => getColorSortKey(paint.lab),
  name: getNameSortKey,
  // lodash sorts null last.
  sku: paint => (paint.sku ? getTextSortKey(paint.sku) : null),
};

/** Sorts by `sortKey` (`color`, `name` or `sku`), then by name. */
export function sortPaints(paints, sortKey) {
  return sortBy(paints, [SORT_KEY_GETTERS[sortKey], getNameSortKey]);
}
