import * as v from 'valibot';
import { parseHex } from '../../utils/color/hex';
import { customPaintFieldsSchema } from '../catalog/customPaint';
import { searchBrands } from '../catalog/searchBrands';

const MAX_SUGGESTION_COUNT = 5;

function parseHexField(text) {
  return text.trim() === '' ? null : (parseHex(text) ?? text);
}

/** The custom paint fields, with `hex` as typed: empty for no color, or 3 or 6 hex digits. */
export const customPaintFormSchema = v.object({
  ...customPaintFieldsSchema.entries,
  hex: v.pipe(v.string(), v.transform(parseHexField), customPaintFieldsSchema.entries.hex),
});

/** Returns the form values of a custom paint record, with defaults for its missing fields. */
export function getCustomPaintFormValues(record) {
  const { brandName = '', name = '', paintType = 'opaque', hex, line = '', sku = '' } = record;
  return { brandName, name, paintType, hex: hex ?? '', line, sku };
}

/** Returns the brands that match `text`, and none once `text` is a brand's exact name. */
export function suggestBrands(brands, text) {
  if (brands.some(brand => brand.name === text)) {
    return [];
  }
  return searchBrands(brands, text).slice(0, MAX_SUGGESTION_COUNT);
}
