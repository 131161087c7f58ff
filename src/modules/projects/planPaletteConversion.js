import countBy from 'lodash/countBy';
import { getPaintType } from '../catalog/paintType';
import { getLinePaintIds } from './brandLines';
import { getPalettePaints } from './palettePaints';
import { separateReplacements } from './separateReplacements';

// Above this ΔE the nearest paint is a different color, so the swap is offered but not preselected.
const MAX_RECOMMENDED_DELTA_E = 10;
const ALTERNATIVE_LIMIT = 10;

/** `filters` are tried in order until one holds a paint of the required type. */
function createTargetCriteria(catalog, { brandId, lines = [], paintIds }) {
  if (brandId) {
    return {
      isQualified: paint => paint.brandId === brandId,
      filters: [
        { paintIds: getLinePaintIds(catalog, brandId, lines) },
        { brandIds: [brandId], includeDiscontinued: false },
      ],
    };
  }
  const paintIdSet = new Set(paintIds);
  return { isQualified: paint => paintIdSet.has(paint.id), filters: [{ paintIds }] };
}

function findMatches(matcher, paint, filters, limit) {
  const paintType = getPaintType(paint);
  if (!paint.lab || paintType === 'other') {
    return [];
  }
  for (const filter of filters) {
    const matches = matcher.rankPaints(paint.lab, { ...filter, paintType, limit });
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Returns `[{paint, deltaE}]`: the paints within `target` that could replace `paint`. */
export function findReplacements(paint, { catalog, matcher, target }) {
  const { filters } = createTargetCriteria(catalog, target);
  return findMatches(matcher, paint, filters, ALTERNATIVE_LIMIT);
}

/**
 * Finds, for each paint of a palette, the nearest paint of the same type within `target`, which is
 * `{paintIds}` or `{brandId, lines}`; see getLinePaintIds for the preferred `lines`, and
 * separateReplacements for when the next nearest is used. `chosenMatches` maps a paint id to a
 * result of findReplacements that takes precedence. Returns:
 * - `swaps`: `[{paint, replacement, deltaE, isRecommended, isReplacementShared}]`, where the last
 *   means that the converted palette would use `replacement` for another paint too;
 * - `keptPaints`: those already within `target`;
 * - `unmatchedPaints`: those with no color or no candidate of their type.
 */
export function planPaletteConversion(entries, { catalog, matcher, target, chosenMatches = {} }) {
  const { isQualified, filters } = createTargetCriteria(catalog, target);
  const keptPaints = [];
  const unmatchedPaints = [];
  const nearestSwaps = [];
  for (const paint of getPalettePaints(catalog, entries)) {
    if (isQualified(paint)) {
      keptPaints.push(paint);
      continue;
    }
    const [match] = findMatches(matcher, paint, filters, 1);
    if (match) {
      nearestSwaps.push({ paint, replacement: match.paint, deltaE: match.deltaE });
    } else {
      unmatchedPaints.push(paint);
    }
  }
  const suggestedSwaps = separateReplacements(nearestSwaps, {
    entries,
    keptPaints,
    findAlternatives: paint =>
      findMatches(matcher, paint, filters, ALTERNATIVE_LIMIT).filter(
        match => match.deltaE <= MAX_RECOMMENDED_DELTA_E,
      ),
  });
  const swaps = suggestedSwaps.map(swap => {
    const match = chosenMatches[swap.paint.id];
    return match ? { ...swap, replacement: match.paint, deltaE: match.deltaE } : swap;
  });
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
