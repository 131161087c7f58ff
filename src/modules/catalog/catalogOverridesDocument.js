import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { HEX_PATTERN } from '../../utils/color/hex';
import { customRecordSchema } from './customPaint';
import { normalizeBarcode } from './normalizeBarcode';

const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());

export const colorOverrideSchema = v.object({
  paintId: nonEmptyStringSchema,
  hex: v.pipe(v.string(), v.regex(HEX_PATTERN)),
});

export const barcodeLinkSchema = v.object({
  barcode: nonEmptyStringSchema,
  paintId: nonEmptyStringSchema,
});

function canonicalizePaintIds(records, catalog) {
  return records.map(record => ({
    ...record,
    paintId: catalog.getPaintById(record.paintId)?.id ?? record.paintId,
  }));
}

export const catalogOverridesDocument = {
  name: 'catalogOverrides',
  version: 1,
  migrations: [],
  schema: v.object({
    customPaints: v.array(customRecordSchema),
    colorOverrides: v.array(colorOverrideSchema),
    barcodeLinks: v.array(barcodeLinkSchema),
  }),
  canonicalize({ customPaints, colorOverrides, barcodeLinks }, catalog) {
    return {
      customPaints: uniqBy(customPaints, 'id'),
      colorOverrides: uniqBy(canonicalizePaintIds(colorOverrides, catalog), 'paintId'),
      barcodeLinks: uniqBy(canonicalizePaintIds(barcodeLinks, catalog), link =>
        normalizeBarcode(link.barcode),
      ),
    };
  },
};
