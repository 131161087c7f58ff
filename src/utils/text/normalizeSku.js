/** Returns the letters and digits of `sku` in lower case, so that "XF-1" equals "xf1". */
export function normalizeSku(sku) {
  return sku.toLowerCase().replace(/[^a-z0-9]/g, '');
}
