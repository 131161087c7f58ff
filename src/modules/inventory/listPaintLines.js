import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { getTextSortKey, sortPaints } from './sortPaints';

const PREVIEW_PAINT_COUNT = 8;

function createPaintLine(name, paints) {
  const [discontinuedPaints, currentPaints] = partition(paints, 'discontinued');
  const isCurrent = currentPaints.some(paint => paint.isMatchable);
  return { name, currentPaints, discontinuedPaints, isCurrent };
}

/**
 * Returns `[{name, currentPaints, discontinuedPaints, isCurrent}]` for the lines of one brand, in
 * name order. Lines of acrylic colors that are on sale (`isCurrent`) come before sprays, mediums
 * and discontinued lines.
 */
export function listPaintLines(catalog, brandId) {
  const brandPaints = catalog.getAllPaints().filter(paint => paint.brandId === brandId);
  const lines = Object.entries(groupBy(brandPaints, 'line')).map(([name, paints]) =>
    createPaintLine(name, paints),
  );
  return sortBy(lines, [line => !line.isCurrent, line => getTextSortKey(line.name)]);
}

/** Returns up to 8 of `paints`, evenly spaced in color order, that stand for the whole line. */
export function selectPreviewPaints(paints) {
  const coloredPaints = sortPaints(
    paints.filter(paint => paint.hex),
    'color',
  );
  return chunk(coloredPaints, Math.ceil(coloredPaints.length / PREVIEW_PAINT_COUNT)).map(
    neighbors => neighbors[Math.floor(neighbors.length / 2)],
  );
}
