import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getTextSortKey } from './sortPaints';

function isCurrentBrushPaint(paint) {
  return paint.isMatchable && !paint.discontinued;
}

/**
 * Returns `[{name, paints, isCurrent}]` for the lines of one brand, in name order. Lines of
 * acrylic colors that are on sale (`isCurrent`) come before sprays, mediums and discontinued lines.
 */
export function listPaintLines(catalog, brandId) {
  const brandPaints = catalog.getAllPaints().filter(paint => paint.brandId === brandId);
  const lines = Object.entries(groupBy(brandPaints, 'line')).map(([name, paints]) => ({
    name,
    paints,
    isCurrent: paints.some(isCurrentBrushPaint),
  }));
  return sortBy(lines, [line => !line.isCurrent, line => getTextSortKey(line.name)]);
}
