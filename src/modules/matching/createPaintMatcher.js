import { getPaintType } from '../catalog/paintType';
import { createColorIndex } from './createColorIndex';
import { filterPaints } from './filterPaints';
import { findNearestPaints } from './findNearestPaints';

const DEFAULT_MATCH_LIMIT = 20;
const DEFAULT_EQUIVALENT_LIMIT = 10;
const MAXIMUM_CACHED_INDEX_COUNT = 8;

/** Returns the `paintType` filter under which equivalents of `paint` are listed by default. */
export function getEquivalentPaintType(paint) {
  const paintType = getPaintType(paint);
  return paintType === 'other' ? 'all' : paintType;
}

/**
 * Ranks `paints` by CIEDE2000. Both functions return `[{paint, deltaE}]` and take an optional
 * `filter` with `limit` and the fields of filterPaints. A filter's index is built on first use.
 */
export function createPaintMatcher(paints) {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const indexByFilterKey = new Map();

  function getIndex(filter) {
    const filterKey = JSON.stringify(filter);
    const index = indexByFilterKey.get(filterKey) ?? createColorIndex(filterPaints(paints, filter));
    indexByFilterKey.delete(filterKey);
    indexByFilterKey.set(filterKey, index);
    if (indexByFilterKey.size > MAXIMUM_CACHED_INDEX_COUNT) {
      indexByFilterKey.delete(indexByFilterKey.keys().next().value);
    }
    return index;
  }

  function rankPaints(lab, { limit = DEFAULT_MATCH_LIMIT, ...filter } = {}) {
    return findNearestPaints(getIndex(filter), lab, limit);
  }

  function findEquivalents(paint, filter = {}) {
    if (!paint.lab) return [];
    return rankPaints(paint.lab, {
      ...filter,
      limit: filter.limit ?? DEFAULT_EQUIVALENT_LIMIT,
      paintType: filter.paintType ?? getEquivalentPaintType(paint),
      excludedBrandId: paint.brandId,
    });
  }

  return { rankPaints, findEquivalents };
}
