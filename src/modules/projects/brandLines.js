import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import { filterPaints } from '../matching/filterPaints';
import { isSpecialtyPaint } from '../matching/isSpecialtyPaint';

function getCurrentPaints(catalog, brandId) {
  const filter = { brandIds: [brandId], paintType: 'all', includeDiscontinued: false };
  return filterPaints(catalog.getAllPaints(), filter);
}

/** Returns the names of a brand's current lines: core lines first, and the largest first. */
export function getBrandLines(catalog, brandId) {
  const paintCounts = countBy(getCurrentPaints(catalog, brandId), 'line');
  return orderBy(
    Object.keys(paintCounts).filter(Boolean),
    [line => isSpecialtyPaint({ brandId, line }), line => paintCounts[line]],
    ['asc', 'desc'],
  );
}

/** Returns the ids of a brand's current paints in `lines`, or in its core lines if that is empty. */
export function getLinePaintIds(catalog, brandId, lines) {
  return getCurrentPaints(catalog, brandId)
    .filter(paint => (lines.length > 0 ? lines.includes(paint.line) : !isSpecialtyPaint(paint)))
    .map(paint => paint.id);
}
