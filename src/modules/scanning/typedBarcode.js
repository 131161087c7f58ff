import * as v from 'valibot';
import { GTIN_PATTERN, hasValidCheckDigit } from '../catalog/hasValidCheckDigit';

/** A typed EAN-8, UPC-A or EAN-13 code. Issue messages are error codes for screens to translate. */
export const typedBarcodeSchema = v.object({
  barcode: v.pipe(
    v.string(),
    v.transform(text => text.replace(/[\s-]/g, '')),
    v.regex(GTIN_PATTERN, 'barcodeLength'),
    v.check(hasValidCheckDigit, 'barcodeCheckDigit'),
  ),
});
