import { findCitadelPaint } from './findCitadelPaint';

const PAINT_COUNTS_BY_BRAND_ID = {
  citadel: 70,
  vallejo: 60,
  'army-painter': 30,
  'ak-interactive': 25,
};
const COMMON_LINE_PATTERN = /^(Base|Layer|Shade|Contrast|Model Color|Game Color)$|Fanatic$|3rd Gen/;
const QUANTITY_CYCLE = [1, 1, 1, 2, 1, 1, 1, 1, 1, 1, 3, 1, 1, 1, 1, 1, 2, 1, 1, 1, 1, 1, 0];

const QUANTITIES_BY_NAME = {
  'Abaddon Black': 2,
  'Agrax Earthshade': 1,
  'Alaitoc Blue': 1,
  'Altdorf Guard Blue': 1,
  'Averland Sunset': 1,
  'Balthasar Gold': 0,
  'Caliban Green': 1,
  'Kantor Blue': 1,
  Leadbelcher: 3,
  'Loren Forest': 1,
  'Macragge Blue': 1,
  'Mephiston Red': 2,
  'Nuln Oil': 2,
  'Ushabti Bone': 1,
  'White Scar': 1,
};
const SHOPPING_LIST_NAMES = [
  'Balthasar Gold',
  'Moot Green',
  'Reikland Fleshshade',
  'Retributor Armour',
];
/** The demo palettes use these, and show them as paints to buy. */
const UNOWNED_NAMES = ['Teclis Blue', 'Evil Sunz Scarlet', ...SHOPPING_LIST_NAMES];

/** Returns up to `count` paints, evenly spaced over the current range of a brand. */
function selectBrandPaints(catalog, brandId, count) {
  const paints = catalog
    .getAllPaints()
    .filter(paint => paint.brandId === brandId && paint.isMatchable && !paint.discontinued)
    .filter(paint => COMMON_LINE_PATTERN.test(paint.line) && !UNOWNED_NAMES.includes(paint.name));
  return paints.filter((_, index) => (index * count) % paints.length < count);
}

export function seedInventory({ stores, catalog }) {
  const inventory = stores.inventory.getState();
  Object.entries(PAINT_COUNTS_BY_BRAND_ID)
    .flatMap(([brandId, count]) => selectBrandPaints(catalog, brandId, count))
    .forEach((paint, index) =>
      inventory.setQuantity(paint, QUANTITY_CYCLE[index % QUANTITY_CYCLE.length]),
    );
  for (const [name, quantity] of Object.entries(QUANTITIES_BY_NAME)) {
    inventory.setQuantity(findCitadelPaint(catalog, name), quantity);
  }
  inventory.setNote(findCitadelPaint(catalog, 'Nuln Oil'), 'One pot is the old gloss formula.');
  stores.shopping
    .getState()
    .addPaints(SHOPPING_LIST_NAMES.map(name => findCitadelPaint(catalog, name)));
}
