import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { mapInBatches } from '../../utils/mapInBatches';
import { PAIR_RATIOS, selectBestMixture } from './mixtureRules';

const BASE_PAINT_COUNT = 6;
const EVALUATION_BATCH_SIZE = 1500;
// prettier-ignore
const TRIPLE_RATIOS = [[2, 1, 1], [4, 1, 1], [6, 1, 1], [2, 2, 1], [4, 2, 1], [4, 3, 1]];

/**
 * Tries each of the nearest paints as the main ingredient: first with every other paint, then its
 * best pair with one part of every third paint. Returns the best mixture of each, by cost.
 *
 * @param {{paint: object, deltaE: number}[]} ingredients The result of rankIngredients.
 * @param {Function} evaluate evaluateMixture, bound to the target color.
 */
export async function searchMixtures(ingredients, evaluate, { onProgress, isCancelled } = {}) {
  const bases = ingredients.slice(0, BASE_PAINT_COUNT);
  const stepCount = bases.length * (PAIR_RATIOS.length + TRIPLE_RATIOS.length);
  let completedStepCount = 0;

  async function evaluateAdditions(fixedIngredients, ratios) {
    const combinations = ingredients
      .filter(ingredient => !fixedIngredients.includes(ingredient))
      .map(ingredient => [...fixedIngredients, ingredient]);
    const mixturesByRatio = await mapInBatches(
      ratios,
      partCounts => combinations.map(combination => evaluate(combination, partCounts)),
      { batchSize: Math.ceil(EVALUATION_BATCH_SIZE / ingredients.length) },
    );
    completedStepCount += ratios.length;
    onProgress?.(completedStepCount / stepCount);
    return mixturesByRatio.flat();
  }

  const bestMixtures = [];
  for (const base of bases) {
    const pairs = await evaluateAdditions([base], PAIR_RATIOS);
    const triples = await evaluateAdditions(minBy(pairs, 'cost').ingredients, TRIPLE_RATIOS);
    if (isCancelled?.()) return [];
    bestMixtures.push(selectBestMixture(pairs.concat(triples), ingredients[0].deltaE));
  }
  return sortBy(bestMixtures.filter(Boolean), 'cost');
}
