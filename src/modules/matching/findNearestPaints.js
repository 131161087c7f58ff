import sortedIndexBy from 'lodash/sortedIndexBy';
import { computeChroma } from '../../utils/color/chromaAndHue';
import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { compareMatches } from './compareMatches';
import { computeChromaticBound, computeLightnessBound } from './deltaEBounds';

const { max, min } = Math;

// Keeps rounding error in a bound from skipping a paint that ties with the last match.
const BOUND_MARGIN = 1e-9;

/** Keeps the best `limit` matches. A paint whose squared ΔE exceeds `cutoff` cannot be one. */
function insertMatch(ranking, match) {
  const { matches, limit } = ranking;
  let index = matches.length;
  while (index > 0 && compareMatches(match, matches[index - 1]) < 0) index -= 1;
  matches.splice(index, 0, match);
  if (matches.length > limit) matches.pop();
  if (matches.length === limit) ranking.cutoff = matches[limit - 1].deltaE ** 2 + BOUND_MARGIN;
}

function computeColumnBound(query, column) {
  return computeChromaticBound(query, {
    a: min(max(query.a, column.minimumA), column.maximumA),
    b: min(max(query.b, column.minimumB), column.maximumB),
    chroma: column.maximumChroma,
  });
}

/** Visits `entries` outward from the query's lightness, until the bounds exclude the rest. */
function scanColumn(ranking, query, entries, columnBound) {
  let upperIndex = sortedIndexBy(entries, query, entry => entry.L);
  let lowerIndex = upperIndex - 1;
  while (lowerIndex >= 0 || upperIndex < entries.length) {
    const lowerDistance = lowerIndex >= 0 ? query.L - entries[lowerIndex].L : Infinity;
    const upperDistance = upperIndex < entries.length ? entries[upperIndex].L - query.L : Infinity;
    const isLowerNearer = lowerDistance < upperDistance;
    const entry = isLowerNearer ? entries[lowerIndex--] : entries[upperIndex++];

    const distance = isLowerNearer ? lowerDistance : upperDistance;
    const lightnessBound = computeLightnessBound(query.L, distance);
    if (lightnessBound + columnBound > ranking.cutoff) return;
    if (lightnessBound + computeChromaticBound(query, entry) > ranking.cutoff) continue;
    const deltaE = computeDeltaE(query, entry);
    if (deltaE * deltaE <= ranking.cutoff) insertMatch(ranking, { paint: entry.paint, deltaE });
  }
}

/**
 * Returns the `limit` paints of a createColorIndex result that are nearest to `lab`, as
 * `[{paint, deltaE}]`. The list is the same as that of a full scan.
 */
export function findNearestPaints(columns, lab, limit) {
  if (limit < 1) return [];
  const query = { L: lab.L, a: lab.a, b: lab.b, chroma: computeChroma(lab) };
  const ranking = { matches: [], limit, cutoff: Infinity };
  const nearestColumns = columns
    .map(column => ({ entries: column.entries, bound: computeColumnBound(query, column) }))
    .sort((first, second) => first.bound - second.bound);
  for (const { entries, bound } of nearestColumns) {
    if (bound > ranking.cutoff) break;
    scanColumn(ranking, query, entries, bound);
  }
  return ranking.matches;
}
