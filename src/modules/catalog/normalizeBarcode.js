/**
 * Returns the comparison form of a barcode: no spaces, hyphens or leading zeros, so that a UPC-A
 * code equals its EAN-13 form.
 */
export function normalizeBarcode(barcode) {
  return barcode.replace(/^[\s0-]+|[\s-]/g, '');
}
