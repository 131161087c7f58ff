import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getEntryPaintReferences } from './paletteEntry';
import { getModelPartKey } from './paletteGroups';

/** Returns `isSameModelPart(firstPaint, secondPaint)`: true if one model part uses both paints. */
function createModelPartComparer(entries) {
  const uses = entries.flatMap(entry =>
    getEntryPaintReferences(entry).map(({ paintId }) => ({
      paintId,
      key: getModelPartKey(entry.modelPart),
    })),
  );
  const usesByPaintId = groupBy(uses, 'paintId');
  return (firstPaint, secondPaint) =>
    usesByPaintId[firstPaint.id].some(firstUse =>
      usesByPaintId[secondPaint.id].some(secondUse => secondUse.key === firstUse.key),
    );
}

function compareLightness(firstPaint, secondPaint) {
  return Math.sign(firstPaint.lab.L - secondPaint.lab.L);
}

/**
 * Keeps two paints of one model part, such as a base and its highlight, from becoming one paint.
 * The smaller `deltaE` keeps the shared replacement. The other swap takes the first free match of
 * `findAlternatives(paint)` that preserves their order of lightness, and is unchanged without one.
 */
export function separateReplacements(swaps, { entries, keptPaints, findAlternatives }) {
  const isSameModelPart = createModelPartComparer(entries);
  const originalsByReplacementId = new Map(keptPaints.map(paint => [paint.id, [paint]]));

  function findConflict(paint, replacement) {
    return originalsByReplacementId
      .get(replacement.id)
      ?.find(original => isSameModelPart(original, paint));
  }

  function resolveConflict(swap) {
    const { paint, replacement } = swap;
    const conflictingPaint = findConflict(paint, replacement);
    if (!conflictingPaint) return swap;
    const alternative = findAlternatives(paint).find(
      match =>
        !findConflict(paint, match.paint) &&
        compareLightness(match.paint, replacement) === compareLightness(paint, conflictingPaint),
    );
    return alternative
      ? { paint, replacement: alternative.paint, deltaE: alternative.deltaE }
      : swap;
  }

  const resolvedSwaps = new Map();
  for (const swap of sortBy(swaps, 'deltaE')) {
    const resolvedSwap = resolveConflict(swap);
    const { id } = resolvedSwap.replacement;
    originalsByReplacementId.set(id, [...(originalsByReplacementId.get(id) ?? []), swap.paint]);
    resolvedSwaps.set(swap, resolvedSwap);
  }
  return swaps.map(swap => resolvedSwaps.get(swap));
}
