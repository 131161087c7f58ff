export const GTIN_PATTERN = /^(\d{8}|\d{12,13})$/;

/** Returns whether `barcode` is an EAN-8, UPC-A or EAN-13 code with a correct GS1 check digit. */
export function hasValidCheckDigit(barcode) {
  if (!GTIN_PATTERN.test(barcode)) {
    return false;
  }
  const weightedSum = [...barcode]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}
