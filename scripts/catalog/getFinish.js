import { isSpecialEffect } from './isMatchableProduct';
import { findLabel, LINE_FINISHES, PRODUCT_FINISHES } from './reviewTable';

const COLORED_ROLES = ['colour', 'primer'];
const METALLIC_EFFECTS = ['chrome', 'metallic', 'pearl'];

function isMetallic({ type, finish, effects = [] }) {
  return (
    type === 'Metallic' ||
    finish === 'Metallic' ||
    effects.some(effect => METALLIC_EFFECTS.includes(effect))
  );
}

function isTransparent({ type, opacity }) {
  return type === 'Transparent' || opacity === 'transparent';
}

/** The order matters: a metallic Speedpaint is contrast, and a metallic ink is metallic. */
function getSourceFinish(details) {
  if (details.type === 'Contrast') {
    return 'contrast';
  }
  if (['Shade', 'Wash'].includes(details.type)) {
    return 'wash';
  }
  if (isMetallic(details)) {
    return 'metallic';
  }
  if (['Glaze', 'Ink'].includes(details.type)) {
    return 'wash';
  }
  // A fluorescent color is translucent and brighter than any sRGB value, so it is not opaque.
  if (isTransparent(details) || details.effects?.includes('fluorescent')) {
    return 'other';
  }
  return details.finish?.toLowerCase() ?? 'matte';
}

export function getFinish(product, brandId) {
  if (!COLORED_ROLES.includes(product.role) || isSpecialEffect(product, brandId)) {
    return 'other';
  }
  return (
    findLabel(PRODUCT_FINISHES[brandId], product.name, product.productCode ?? '') ??
    findLabel(LINE_FINISHES[brandId], product.details.set) ??
    getSourceFinish(product.details)
  );
}
