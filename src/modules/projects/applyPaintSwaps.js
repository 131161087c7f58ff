import groupBy from 'lodash/groupBy';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { resolvePaintReference } from '../catalog/paintReference';
import { predictMixture } from '../mixing/predictMixture';
import { createMixtureRecord, getEntryPaintReferences } from './paletteEntry';
import { swapEntryPaint } from './swapEntryPaint';

const PAINT_FIELDS = ['paintId', 'paintSnapshot', 'mixture', 'deltaE'];

function mergeComponents(components) {
  return Object.values(groupBy(components, 'paint.id')).map(group => ({
    paint: group[0].paint,
    partCount: sumBy(group, 'partCount'),
  }));
}

function swapMixturePaints(entry, replacements, catalog) {
  const components = mergeComponents(
    entry.mixture.components.map(component => ({
      paint: replacements.get(component.paintId) ?? resolvePaintReference(catalog, component),
      partCount: component.partCount,
    })),
  );
  if (components.length === 1) {
    return swapEntryPaint(entry, components[0].paint);
  }
  // A custom paint can lose its color after it was mixed; it then adds nothing to the prediction.
  const coloredComponents = components.filter(({ paint }) => paint.rgb);
  const rgb = predictMixture(
    coloredComponents.map(({ paint, partCount }) => ({ rgb: paint.rgb, partCount })),
  );
  return { ...entry, mixture: createMixtureRecord({ components, rgb }) };
}

/** Replaces `paint` by `replacement` for each of `swaps`, in entries and in their mixtures. */
export function applyPaintSwaps(entries, swaps, catalog) {
  const replacements = new Map(swaps.map(swap => [swap.paint.id, swap.replacement]));
  return entries.map(entry => {
    if (!getEntryPaintReferences(entry).some(({ paintId }) => replacements.has(paintId))) {
      return entry;
    }
    return entry.mixture
      ? swapMixturePaints(entry, replacements, catalog)
      : swapEntryPaint(entry, replacements.get(entry.paintId));
  });
}

/** Restores the paints of `previousEntries`, and keeps later edits of labels and order. */
export function revertPaintSwaps(entries, previousEntries) {
  const previousById = new Map(previousEntries.map(entry => [entry.id, entry]));
  return entries.map(entry =>
    previousById.has(entry.id)
      ? { ...omit(entry, PAINT_FIELDS), ...pick(previousById.get(entry.id), PAINT_FIELDS) }
      : entry,
  );
}
