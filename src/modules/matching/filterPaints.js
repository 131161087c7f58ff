import { getPaintType } from '../catalog/paintType';

/**
 * Returns the matchable paints that pass `filter`.
 *
 * @param {object} [filter]
 * @param {string} [filter.paintType] `opaque` (default), `metallic`, `wash`, `contrast` or `all`.
 * @param {string[]} [filter.brandIds] Absent or empty means every brand.
 * @param {boolean} [filter.includeCustom] Custom paints pass `brandIds` whatever their brand.
 * @param {string} [filter.excludedBrandId]
 * @param {string[]} [filter.paintIds] Absent means every paint, and empty means none.
 * @param {boolean} [filter.includeDiscontinued] Defaults to true.
 */
export function filterPaints(paints, filter = {}) {
  const { paintType = 'opaque', includeDiscontinued = true } = filter;
  const { includeCustom, excludedBrandId } = filter;
  const brandIds = filter.brandIds?.length ? new Set(filter.brandIds) : null;
  const paintIds = filter.paintIds ? new Set(filter.paintIds) : null;
  return paints.filter(
    paint =>
      paint.isMatchable &&
      paint.lab &&
      paint.brandId !== excludedBrandId &&
      (!paintIds || paintIds.has(paint.id)) &&
      (!brandIds || brandIds.has(paint.brandId) || (includeCustom && paint.isCustom)) &&
      (includeDiscontinued || !paint.discontinued) &&
      (paintType === 'all' || getPaintType(paint) === paintType),
  );
}
