import countBy from 'lodash/countBy';
import { getPaintType } from '../catalog/paintType';
import { getPalettePaints } from './palettePaints';

// Above this ΔE the nearest paint is a different color, so the swap is offered but not preselected.
const MAX_RECOMMENDED_DELTA_E = 10;

function createTargetCriteria(target) {
  if (target.brandId) {
    return {
      isQualified: paint => paint.brandId === target.brandId,
      filter: { brandIds: [target.brandId], includeDiscontinued: false },
    };
  }
  const paintIds = new Set(target.paintIds);
  return {
    isQualified: paint => paintIds.has(paint.id),
    filter: { paintIds: target.paintIds, includeDiscontinued: true },
  };
}

function findReplacement(matcher, paint, filter) {
  const paintType = getPaintType(paint);
  if (!paint.lab || paintType === 'other') {
    return null;
  }
  return matcher.rankPaints(paint.lab, { ...filter, paintType, limit: 1 })[0] ?? null;
}

/**
 * Finds, for each paint of a palette, the nearest paint of the same type within `target`, which is
 * `{brandId}` or `{paintIds}`. Returns:
 * - `swaps`: `[{paint, replacement, deltaE, isRecommended, isReplacementShared}]`, where the last
 *   means that the converted palette would use `replacement` for another paint too;
 * - `keptPaints`: those already within `target`;
 * - `unmatchedPaints`: those with no color or no candidate of their type.
 */
export function planPaletteConversion(entries, { catalog, matcher, target }) {
  const { isQualified, filter } = createTargetCriteria(target);
  const keptPaints = [];
  const unmatchedPaints = [];
  const swaps = [];
  for (const paint of getPalettePaints(catalog, entries)) {
    if (isQualified(paint)) {
      keptPaints.push(paint);
      continue;
    }
    const match = findReplacement(matcher, paint, filter);
    if (match) {
      swaps.push({ paint, replacement: match.paint, deltaE: match.deltaE });
    } else {
      unmatchedPaints.push(paint);
    }
  }
  const useCounts = countBy([...keptPaints, ...swaps.map(swap => swap.replacement)], 'id');
  return {
    keptPaints,
    unmatchedPaints,
    swaps: swaps.map(swap => ({
      ...swap,
      isRecommended: swap.deltaE <= MAX_RECOMMENDED_DELTA_E,
      isReplacementShared: useCounts[swap.replacement.id] > 1,
    })),
  };
}
