import { hasValidCheckDigit } from '../../src/modules/catalog/hasValidCheckDigit';
import { normalizeBarcode } from '../../src/modules/catalog/normalizeBarcode';
import { AppError } from '../../src/utils/AppError';
import { HEX_PATTERN } from '../../src/utils/color/hex';

function findDuplicateKeys(paints, keyName, getKeys) {
  const paintIdsByKey = new Map();
  const problems = [];
  for (const paint of paints) {
    for (const key of getKeys(paint)) {
      if (paintIdsByKey.has(key)) {
        problems.push(`${keyName} ${key} is on both ${paintIdsByKey.get(key)} and ${paint.id}`);
      }
      paintIdsByKey.set(key, paint.id);
    }
  }
  return problems;
}

function findFieldProblems({ id, hex, barcodes }) {
  const barcodeProblems = barcodes
    .filter(barcode => !hasValidCheckDigit(barcode))
    .map(barcode => `barcode ${barcode} of ${id} has an invalid length or check digit`);
  return hex === null || HEX_PATTERN.test(hex)
    ? barcodeProblems
    : [...barcodeProblems, `hex ${hex} of ${id} is not #RRGGBB`];
}

/** Throws AppError 'sourceInvalid' that lists every duplicate key, bad barcode and bad color. */
export function validateCatalogRecords(paints) {
  const problems = [
    ...findDuplicateKeys(paints, 'id', paint => [paint.id, ...(paint.formerIds ?? [])]),
    ...findDuplicateKeys(paints, 'barcode', paint => paint.barcodes.map(normalizeBarcode)),
    ...paints.flatMap(findFieldProblems),
  ];
  if (problems.length > 0) {
    throw new AppError('sourceInvalid', `The catalog is invalid:\n${problems.join('\n')}`);
  }
}
