import * as v from 'valibot';
import { parseHex } from '../../utils/color/hex';
import { customPaintFieldsSchema } from '../catalog/customPaint';
import { normalizeBrandName } from '../catalog/findBrandByName';

const MAX_SUGGESTION_COUNT = 5;

function parseHexField(text) {
  return text.trim() === '' ? null : (parseHex(text) ?? text);
}

/** The custom paint fields, with `hex` as typed: empty for no color, or 3 or 6 hex digits. */
export const customPaintFormSchema = v.object({
  ...customPaintFieldsSchema.entries,
  hex: v.pipe(v.string(), v.transform(parseHexField), customPaintFieldsSchema.entries.hex),
});

/** Returns the form values of a custom paint record, or empty ones when there is none. */
export function getCustomPaintFormValues(record = {}) {
  const { brandName = '', name = '', paintType = 'opaque', hex, line = '', sku = '' } = record;
  return { brandName, name, paintType, hex: hex ?? '', line, sku };
}

/** Returns the brands whose name contains `text`, and none once `text` is a brand's exact name. */
export function suggestBrands(brands, text) {
  if (brands.some(brand => brand.name === text)) {
    return [];
  }
  const query = normalizeBrandName(text);
  return brands
    .filter(brand => normalizeBrandName(brand.name).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
