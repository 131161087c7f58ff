import { memoizeByReference } from '../../utils/memoizeByReference';
import { normalizeSku } from '../../utils/text/normalizeSku';
import { AGREEMENT } from './agreement';

const LEADING_ZEROS = /(^|[a-z])0+(?=\d)/g;
const SHORT_DECIMAL = /^\d+[.,]\d{1,2}$/;
const PACK_SIZE_SUFFIX = /_\d+$/;
const DIGIT = /\d/;
const MIN_NUMBER_SUFFIX_LENGTH = 3;

// A spreadsheet turns 21-04 into a date and a long code into 9.9E+10. Neither can be reversed.
const MONTH = '(?:jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sept?|oct|nov|dec|dic)\\.?';
const CONVERTED_CELL = new RegExp(
  `^(?:\\d+-${MONTH}|${MONTH}-\\d+|\\d+/\\d+/\\d+|\\d{4}-\\d\\d-\\d\\d|\\d[.,]\\d+e\\+\\d+)$`,
  'i',
);

/** Returns the form in which SKUs are compared: "A.MIG-0622" gives "amig622". */
export function createSkuKey(sku) {
  return normalizeSku(sku).replace(LEADING_ZEROS, '$1');
}

/** Returns the last number of a SKU key, by which SKUs with other prefixes are found. */
export function getSkuNumber(skuKey) {
  return /(\d+)\D*$/.exec(skuKey)?.[1] ?? '';
}

/** Returns `{text, keys}` for a row's SKU cell. `keys` is empty if the cell holds no SKU. */
export function parseRowSku(sku) {
  const spellings = CONVERTED_CELL.test(sku) ? [] : [sku];
  if (SHORT_DECIMAL.test(sku)) {
    // A spreadsheet shows 70.950 as 70.95.
    spellings.push(sku.padEnd(sku.search(/[.,]/) + 4, '0'));
  }
  return { text: normalizeSku(sku), keys: spellings.map(createSkuKey).filter(Boolean) };
}

/** Returns `{key, aliasKeys}` for a paint. */
export const getPaintSku = memoizeByReference(({ sku, aliases }) => {
  const codes = aliases.filter(alias => DIGIT.test(alias) && !alias.includes(' '));
  if (PACK_SIZE_SUFFIX.test(sku)) codes.push(sku.replace(PACK_SIZE_SUFFIX, ''));
  return { key: createSkuKey(sku), aliasKeys: codes.map(createSkuKey) };
});

/** True for "mpas27" and "s27", but not for "aw1130" and "wp1130". */
function isKeyWithLetterAffix(key, shorterKey) {
  const index = key.indexOf(shorterKey);
  const affixes = key.slice(0, index) + key.slice(index + shorterKey.length);
  return index >= 0 && DIGIT.test(shorterKey) && !DIGIT.test(affixes);
}

function areKeysRelated(firstKey, secondKey) {
  return isKeyWithLetterAffix(firstKey, secondKey) || isKeyWithLetterAffix(secondKey, firstKey);
}

/** True for the short number printed on a pot: 950 for 70.950, 028 for D160029028. */
function isNumberSuffix(text, sku) {
  return normalizeSku(sku).endsWith(text.padStart(MIN_NUMBER_SUFFIX_LENGTH, '0'));
}

/** Returns the AGREEMENT of a `parseRowSku` result with `paint`. */
export function compareSkus({ text, keys }, paint) {
  const { key, aliasKeys } = getPaintSku(paint);
  if (keys.includes(key)) return AGREEMENT.exact;
  if (keys.some(rowKey => aliasKeys.includes(rowKey))) return AGREEMENT.alias;
  if (keys.length === 0 || key === '') return AGREEMENT.unknown;

  const paintKeys = [key, ...aliasKeys];
  const isRelated =
    keys.some(rowKey => paintKeys.some(paintKey => areKeysRelated(rowKey, paintKey))) ||
    isNumberSuffix(text, paint.sku);
  return isRelated ? AGREEMENT.partial : AGREEMENT.different;
}
