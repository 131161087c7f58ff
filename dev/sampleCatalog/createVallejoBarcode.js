import sum from 'lodash/sum';

const VALLEJO_COMPANY_PREFIX = '8429551';

/** Returns the EAN-13 of a Vallejo `sku` such as '70.950': prefix, five digits, check digit. */
export function createVallejoBarcode(sku) {
  const payload = VALLEJO_COMPANY_PREFIX + sku.replace('.', '');
  const weightedSum = sum(
    [...payload].map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3)),
  );
  const checkDigit = (10 - (weightedSum % 10)) % 10;
  return `${payload}${checkDigit}`;
}
