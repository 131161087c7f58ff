import { findLabel, UNMATCHABLE_LINES, UNMATCHABLE_PRODUCTS } from './reviewTable';

const UNMATCHABLE_CONTAINERS = ['marker', 'pencil', 'spray'];
const UNMATCHABLE_SURFACES = ['fabric', 'leather', 'print'];
const UNMATCHABLE_TYPES = ['Dye', 'Fabric', 'Marker', 'Primer', 'Screen Ink', 'Spray', 'Wax'];
const SPECIAL_EFFECTS = ['colour-shift', 'glitter', 'glow'];
const SPECIAL_EFFECT_TYPES = ['Colorshift', 'Technical', 'Varnish'];

export function isSpecialEffect({ name, productCode = '', details }, brandId) {
  return (
    SPECIAL_EFFECT_TYPES.includes(details.type) ||
    SPECIAL_EFFECTS.some(effect => details.effects?.includes(effect)) ||
    Boolean(findLabel(UNMATCHABLE_PRODUCTS[brandId], name, productCode))
  );
}

/** Returns whether `product` is a water-based acrylic color for brush or airbrush. */
export function isMatchableProduct(product, brandId) {
  const { role, madeFor, details } = product;
  return (
    role === 'colour' &&
    details.hexBasis !== 'estimate' &&
    !UNMATCHABLE_SURFACES.includes(madeFor) &&
    !UNMATCHABLE_CONTAINERS.includes(details.container) &&
    !UNMATCHABLE_TYPES.includes(details.type) &&
    !isSpecialEffect(product, brandId) &&
    !findLabel(UNMATCHABLE_LINES[brandId], details.set)
  );
}
