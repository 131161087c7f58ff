import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { createPaintReference } from '../catalog/paintReference';
import { getEquivalentPaintType } from '../matching/createPaintMatcher';
import { resolveEntryColor } from './palettePaints';

const CANDIDATE_LIMIT = 20;

/** Returns `entry` with `paint` in place of its paint or mixture, and its ΔE to the sample. */
export function swapEntryPaint(entry, paint) {
  const { mixture, ...commonFields } = entry;
  const deltaE = entry.sample && paint.lab ? computeDeltaE(entry.sample.lab, paint.lab) : null;
  return { ...commonFields, ...createPaintReference(paint), deltaE };
}

/**
 * Returns `[{paint, deltaE}]`: other paints of the entry's type, ranked against its sample or,
 * without one, against its current color. `filter` holds further matcher criteria.
 */
export function findSwapCandidates(entry, { catalog, matcher, filter }) {
  const color = resolveEntryColor(catalog, entry);
  const lab = entry.sample?.lab ?? color.lab;
  if (!lab) {
    return [];
  }
  const paintType = entry.mixture ? 'opaque' : getEquivalentPaintType(color);
  return matcher
    .rankPaints(lab, {
      ...filter,
      paintType,
      limit: CANDIDATE_LIMIT + 1,
    })
    .filter(match => match.paint.id !== entry.paintId)
    .slice(0, CANDIDATE_LIMIT);
}
