import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createColorFromHex } from '../../utils/color/createColor';
import { HEX_PATTERN } from '../../utils/color/hex';
import { normalizeText } from '../../utils/text/normalizeText';
import { findBrandByName } from './findBrandByName';
import { getDefaultFinish, PAINT_TYPES } from './paintType';

const CUSTOM_ID_PREFIX = 'custom:';

export const MAX_CUSTOM_TEXT_LENGTH = 80;

// A line break becomes a space, because it separates the rows of the search index.
const textSchema = v.pipe(
  v.string(),
  v.transform(text => text.replace(/\s+/g, ' ')),
  v.trim(),
  v.maxLength(MAX_CUSTOM_TEXT_LENGTH, 'tooLong'),
);
const requiredTextSchema = v.pipe(textSchema, v.nonEmpty('required'));

/** The fields that a painter enters. Issue messages are error codes for screens to translate. */
export const customPaintFieldsSchema = v.object({
  brandName: requiredTextSchema,
  name: requiredTextSchema,
  paintType: v.picklist(PAINT_TYPES),
  hex: v.nullable(v.pipe(v.string(), v.regex(HEX_PATTERN, 'invalidHex'))),
  line: v.optional(textSchema),
  sku: v.optional(textSchema),
});

export const customRecordSchema = v.object({
  id: v.pipe(v.string(), v.startsWith(CUSTOM_ID_PREFIX)),
  ...customPaintFieldsSchema.entries,
});

/** Returns a storable record with a new id. Throws a ValiError if `fields` is invalid. */
export function createCustomRecord(fields) {
  return v.parse(customRecordSchema, { ...fields, id: `${CUSTOM_ID_PREFIX}${createUuid()}` });
}

/** Returns a paint of the catalog's shape. It joins the brand in `brands` that has its brand name. */
export function convertCustomRecordToPaint(record, brands) {
  const brand = findBrandByName(brands, record.brandName);
  return {
    id: record.id,
    brandId: brand?.id ?? `${CUSTOM_ID_PREFIX}${normalizeText(record.brandName)}`,
    brandName: brand?.name ?? record.brandName,
    line: record.line ?? '',
    name: record.name,
    sku: record.sku ?? '',
    ...createColorFromHex(record.hex),
    finish: getDefaultFinish(record.paintType),
    isMatchable: record.hex !== null,
    discontinued: false,
    barcodes: [],
    aliases: [],
    isCustom: true,
  };
}
