import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { createColorFromHex } from '../../utils/color/createColor';
import { createPaintReference, resolvePaintReference } from '../catalog/paintReference';
import { getEquivalentPaintType } from '../matching/createPaintMatcher';

const CANDIDATE_LIMIT = 20;

/** Returns `entry` with `paint` in place of its paint or mixture, and its ΔE to the sample. */
export function swapEntryPaint(entry, paint) {
  const { mixture, ...commonFields } = entry;
  const deltaE = entry.sample && paint.lab ? computeDeltaE(entry.sample.lab, paint.lab) : null;
  return { ...commonFields, ...createPaintReference(paint), deltaE };
}

/** Returns the color that an entry paints: its paint, or `{hex, rgb, lab}` for a mixture. */
export function resolveEntryColor(catalog, entry) {
  return entry.mixture
    ? createColorFromHex(entry.mixture.hex)
    : resolvePaintReference(catalog, entry);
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
