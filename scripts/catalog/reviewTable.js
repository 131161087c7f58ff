// What the source's fields do not say about a line or product. The entries are model-labelled from
// line names, product names and general knowledge of the ranges; no pot was examined.
// A pattern matches the source's line name (`details.set`), not the displayed one.

const EVERY_LINE = /^/;

/** Lines that are not water-based acrylic colors for brush or airbrush: brand, reason, pattern. */
export const UNMATCHABLE_LINES = {
  'ak-interactive': {
    enamel: /^(Wargame Wash|Weathering Effects|Xtreme Metal|Super Chrome)$/,
    oil: /^Abteilung 502/,
    watercolor: /^AK Gouache$/,
    wax: /^True Metal$/,
  },
  'ak-real-color': { lacquer: EVERY_LINE },
  'alclad-ii': { lacquer: EVERY_LINE },
  'ammo-mig': {
    enamel: /^(Filters|Washes|Panel Line Washes|Rail Center - Washes)$/,
    lacquer: /^A-Stand$/,
    oil: /Oilbrushers$/,
    unknownBinder: /^Cobra Motor$/,
  },
  'apple-barrel': { pouring: /^Ready Pour$/ },
  'army-painter': { oil: /^Quickshade Dip$/ },
  createx: { pigment: /^Pure Pigments$/ },
  decoart: {
    effect: /^(Wax Effects|Media Antiquing Creams)$/,
    enamel: /^Americana Decor Satin Enamels$/,
    glass: /Glass Paint$|^Americana Gloss Enamels$/,
    pigment: /^Tempera Powder$/,
    pouring: /^Fluid Art$/,
    texture: /^(Americana Decor Texture Metallics|Impasto)$/,
  },
  folkart: {
    effect: /^Multi-Surface Neon Glow$/,
    glass: /^(Enamels|Murano Glass Paint)$/,
    texture: /^(Dots|Sugar Metallic|Terra Cotta)$/,
    watercolor: /^Watercolor Gelz$/,
  },
  golden: { solvent: /^Mineral Spirit/ },
  'green-stuff-world': { solvent: /^Chrome$/, unknownBinder: /^Panel Liner$/ },
  hataka: { lacquer: /^Orange Line$/ },
  humbrol: { enamel: /Enamel/ },
  jumpwind: { lacquer: EVERY_LINE },
  kaizo: { lacquer: /^(?!Mizu$)/ },
  lifecolor: { pigment: /^Liquid Pigments$/ },
  'mr-hobby': { solvent: /^(?!Acrysion|Aqueous|Gundam Assemble)/ },
  'mr-paint': { lacquer: /^(Cars|Clear|Lacquer)$/ },
  revell: { enamel: /^Email Color/ },
  tamiya: {
    enamel: /^Enamels|Accent Color$/,
    lacquer: /^(Lacquer Paint|Mirror Paint|Polycarbonate)/,
  },
  testors: { enamel: /Enamel/, lacquer: /Metalizer/ },
  vallejo: { solvent: /^Liquid Gold$/, watercolor: /^Liquid Watercolor$/ },
  'villainy-ink': { enamel: EVERY_LINE },
};

/** Lines whose source fields give the wrong finish: brand, finish, pattern. */
export const LINE_FINISHES = {
  'ammo-mig': { wash: /Shaders$/ },
  'army-painter': { contrast: /^Speedpaint/ },
  warcolours: { matte: /^One-coat paints$/ },
};

/** Single products with a wrong finish: brand, finish, pattern of the name or the code. */
export const PRODUCT_FINISHES = {
  decoart: { other: /^Translucent White$/ },
  'mission-models': { other: /^(Translucent |Tint$)/ },
  'mr-hobby': { other: /^Clear White$/ },
  reaper: { metallic: /^(New|Tarnished) Copper$/, wash: / Liner$/ },
  vallejo: { other: /^70\.834$/, wash: /^72\.092$/ },
};

/** Effects and mediums inside a line of ordinary colors: brand, label, pattern as above. */
export const UNMATCHABLE_PRODUCTS = {
  'ak-interactive': { effect: / Effect$|^Washable / },
  'ammo-mig': { effect: /^Washable / },
  'army-painter': {
    effect: /^WP(316[3-9]|317[06-9]|3180|147[6-9])| Effects$|^(Glistening Blood|Putrid Slime)$/,
    medium: / Pigment Toner$/,
  },
  golden: { texture: /^Coarse Alumina$/ },
  'huge-miniatures': { medium: /^Metal Medium$/ },
  vallejo: { effect: /^69\.81[3478]$/ },
};

/** Returns the label of the first pattern in `patternsByLabel` that matches one of `texts`. */
export function findLabel(patternsByLabel = {}, ...texts) {
  return Object.keys(patternsByLabel).find(label =>
    texts.some(text => patternsByLabel[label].test(text)),
  );
}
