// Exact nearest-neighbor search under CIEDE2000. docs/color.md derives the two lower bounds.

import sortedIndexBy from 'lodash/sortedIndexBy';
import { computeChroma } from '../../utils/color/chromaAndHue';
import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { compareMatches } from './compareMatches';

// Keeps rounding error in a bound from skipping a paint that ties with the last match.
const BOUND_MARGIN = 1e-9;

/** Returns `paints`, which must all have a `lab`, as entries sorted by L*. */
export function createLightnessIndex(paints) {
  return paints
    .map(paint => {
      const { L, a, b } = paint.lab;
      return { L, a, b, chroma: computeChroma(paint.lab), paint };
    })
    .sort((first, second) => first.L - second.L);
}

/** A lower bound of the squared chroma, hue and rotation terms of CIEDE2000 together. */
function computeChromaticBound(query, entry) {
  const deltaA = entry.a - query.a;
  const deltaB = entry.b - query.b;
  const maximumWeight = 1 + 0.045 * ((query.chroma + entry.chroma) / 2 + 6.4);
  const rotationFactor = query.b >= 0 && entry.b >= 0 ? 0.999 : 0.133;
  return (rotationFactor * (deltaA * deltaA + deltaB * deltaB)) / (maximumWeight * maximumWeight);
}

function insertMatch(matches, match, limit) {
  let index = matches.length;
  while (index > 0 && compareMatches(match, matches[index - 1]) < 0) index -= 1;
  matches.splice(index, 0, match);
  if (matches.length > limit) matches.pop();
}

/** Returns the `limit` nearest paints as `[{paint, deltaE}]`, the same list as a full scan. */
export function findNearestPaints(entries, lab, limit) {
  if (limit < 1) return [];
  const query = { L: lab.L, a: lab.a, b: lab.b, chroma: computeChroma(lab) };
  const baseLightnessWeight = 1 + 0.015 * Math.abs(lab.L - 50);
  const matches = [];
  let maximumDeltaE = Infinity;
  let upperIndex = sortedIndexBy(entries, query, 'L');
  let lowerIndex = upperIndex - 1;

  // Entries are visited by ascending |ΔL|, so lightnessBound never decreases.
  while (lowerIndex >= 0 || upperIndex < entries.length) {
    const lowerDistance = lowerIndex >= 0 ? query.L - entries[lowerIndex].L : Infinity;
    const upperDistance = upperIndex < entries.length ? entries[upperIndex].L - query.L : Infinity;
    const isLowerNearer = lowerDistance < upperDistance;
    const distance = isLowerNearer ? lowerDistance : upperDistance;
    const entry = isLowerNearer ? entries[lowerIndex--] : entries[upperIndex++];

    const lightnessBound = distance / (baseLightnessWeight + 0.0075 * distance);
    if (lightnessBound > maximumDeltaE) break;
    const squaredBound = lightnessBound * lightnessBound + computeChromaticBound(query, entry);
    if (squaredBound > maximumDeltaE * maximumDeltaE) continue;

    const deltaE = computeDeltaE(query, entry);
    if (deltaE > maximumDeltaE) continue;
    insertMatch(matches, { paint: entry.paint, deltaE }, limit);
    if (matches.length === limit) maximumDeltaE = matches[limit - 1].deltaE + BOUND_MARGIN;
  }
  return matches;
}
