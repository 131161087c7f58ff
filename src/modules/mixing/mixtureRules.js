import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { convertRgbToLab } from '../../utils/color/convertRgbToLab';
import { filterPaints } from '../matching/filterPaints';
import { predictMixture } from './predictMixture';

export const MINIMUM_IMPROVEMENT = 1.5;

/** Every ratio of two paints in lowest terms with at most 8 parts, the larger count first. */
// prettier-ignore
export const PAIR_RATIOS = [
  [1, 1], [2, 1], [3, 1], [4, 1], [5, 1], [6, 1], [7, 1], [3, 2], [5, 2], [4, 3], [5, 3],
];

// The prediction error grows with the distance between the ingredients and the result, so each
// unit of their mean ΔE from the target costs this much.
const DISTANCE_PENALTY = 0.15;
const THIRD_PAINT_PENALTY = 0.5;

/** Returns the opaque paints as `[{paint, deltaE}]`, nearest to `targetLab` first. */
export function rankIngredients(targetLab, paints) {
  const ingredients = filterPaints(paints, { paintType: 'opaque' }).map(paint => ({
    paint,
    deltaE: computeDeltaE(targetLab, paint.lab),
  }));
  return sortBy(ingredients, ['deltaE', 'paint.id']);
}

/** Predicts the mixture of `partCounts[i]` parts of `ingredients[i]`. A lower `cost` is better. */
export function evaluateMixture(targetLab, ingredients, partCounts) {
  const components = [];
  let totalPartCount = 0;
  let distanceSum = 0;
  for (let index = 0; index < ingredients.length; index += 1) {
    const { paint, deltaE } = ingredients[index];
    const partCount = partCounts[index];
    components.push({ rgb: paint.rgb, partCount });
    totalPartCount += partCount;
    distanceSum += deltaE * partCount;
  }
  const rgb = predictMixture(components);
  const deltaE = computeDeltaE(targetLab, convertRgbToLab(rgb));
  const cost =
    deltaE +
    (DISTANCE_PENALTY * distanceSum) / totalPartCount +
    (ingredients.length > 2 ? THIRD_PAINT_PENALTY : 0);
  return { ingredients, partCounts, rgb, deltaE, cost };
}

/** Returns the lowest-cost mixture that beats `bestSingleDeltaE` by enough, or undefined. */
export function selectBestMixture(mixtures, bestSingleDeltaE) {
  const maximumDeltaE = bestSingleDeltaE - MINIMUM_IMPROVEMENT;
  return minBy(
    mixtures.filter(mixture => mixture.deltaE <= maximumDeltaE),
    'cost',
  );
}
