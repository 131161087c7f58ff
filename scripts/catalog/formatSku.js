import compact from 'lodash/compact';

const CITADEL_SHORT_CODE = /^gw:(\d\d-\d{2,3})$/;

/** Converts a shop's product code to the code on the pot, per brand. */
const SKU_FORMATTERS = {
  'ak-interactive': code => code.replace(/^AKABT/, 'ABT'),
  'ammo-mig': code => code.replace(/^AMIG/, 'A.MIG-'),
  'army-painter': code => code.replace(/(\d)[PS]$/, '$1'),
  citadel: (code, { lineage }) => lineage?.match(CITADEL_SHORT_CODE)?.[1] ?? '',
  // Kimera's codes are Colour Index pigment names, which several paints share.
  'kimera-kolors': () => '',
  'mr-hobby': (code, { details }) =>
    details.set === 'Mr Color' ? code.replace(/^\d/, 'C$&') : code,
  reaper: code => code.replace(/^\d{4}$/, '0$&'),
  'turbo-dork': code => code.replace(/_\d$/, ''),
};

/** Returns the SKU as printed on the pot, or '' if there is none. */
export function formatSku(product, brandId) {
  const code = product.productCode ?? '';
  return SKU_FORMATTERS[brandId]?.(code, product) ?? code;
}

/** Returns every code under which shops and exports list `product`. */
export function getOtherCodes({ productCode, skus = [] }, brandId) {
  const hasShopPrefix = brandId === 'monument-pro-acryl' && /^[FS]?\d+$/.test(productCode);
  return compact([
    productCode,
    hasShopPrefix && `MPA-${productCode}`,
    ...skus.map(sku => sku.code),
  ]);
}
