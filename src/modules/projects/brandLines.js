import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import { filterPaints } from '../matching/filterPaints';

// Airbrush and fine-art lines often hold the nearest color, but a recipe is painted with a brush.
const SPECIALIST_LINE_PATTERN = /\b(air|airbrush|artist|artistic|studio|fluid)\b/i;

function getCurrentPaints(catalog, brandId) {
  const filter = { brandIds: [brandId], paintType: 'all', includeDiscontinued: false };
  return filterPaints(catalog.getAllPaints(), filter);
}

/** Returns the names of a brand's current lines: brush lines first, and the largest first. */
export function getBrandLines(catalog, brandId) {
  const paintCounts = countBy(getCurrentPaints(catalog, brandId), 'line');
  return orderBy(
    Object.keys(paintCounts).filter(Boolean),
    [line => SPECIALIST_LINE_PATTERN.test(line), line => paintCounts[line]],
    ['asc', 'desc'],
  );
}

/** Returns the ids of a brand's current paints in `lines`, or in its brush lines if that is empty. */
export function getLinePaintIds(catalog, brandId, lines) {
  return getCurrentPaints(catalog, brandId)
    .filter(({ line }) =>
      lines.length > 0 ? lines.includes(line) : !SPECIALIST_LINE_PATTERN.test(line),
    )
    .map(paint => paint.id);
}
