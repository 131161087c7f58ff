const POT_LINES = ['Base', 'Layer', 'Shade', 'Contrast', 'Technical'];

/** Ids differ between the full and the sample catalog, so demo data names its paints. */
export function findCitadelPaint(catalog, name) {
  const paint = catalog
    .getAllPaints()
    .find(
      paint => paint.name === name && paint.brandId === 'citadel' && POT_LINES.includes(paint.line),
    );
  if (!paint) throw new Error(`The catalog has no Citadel pot named "${name}"`);
  return paint;
}
