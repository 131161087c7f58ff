import uniqBy from 'lodash/uniqBy';
import { evaluateMixture, MINIMUM_IMPROVEMENT, rankIngredients } from './mixtureRules';
import { searchMixtures } from './searchMixtures';

const MAXIMUM_RECIPE_COUNT = 3;

function getPaintSetKey({ ingredients }) {
  return ingredients
    .map(({ paint }) => paint.id)
    .sort()
    .join();
}

function createRecipe({ ingredients, partCounts, rgb }) {
  const components = ingredients.map(({ paint }, index) => ({
    paint,
    partCount: partCounts[index],
  }));
  return { components, rgb };
}

/**
 * Suggests up to 3 recipes for `targetLab` from the opaque paints in `paints`, best first. Each has
 * 2 or 3 paints, main paint first, in at most 8 whole parts, and is predicted to beat the best
 * single paint by ΔE 1.5 or more.
 *
 * @param {object} [options]
 * @param {(fraction: number) => void} [options.onProgress] Called with values up to 1.
 * @param {() => boolean} [options.isCancelled] Once it returns true, the result is `[]`.
 * @returns {Promise<{components: {paint: object, partCount: number}[], rgb: object}[]>}
 */
export async function findMixtures(targetLab, paints, options) {
  const ingredients = rankIngredients(targetLab, paints);
  if (ingredients.length < 2 || ingredients[0].deltaE < MINIMUM_IMPROVEMENT) return [];
  const mixtures = await searchMixtures(
    ingredients,
    (combination, partCounts) => evaluateMixture(targetLab, combination, partCounts),
    options,
  );
  return uniqBy(mixtures, getPaintSetKey).slice(0, MAXIMUM_RECIPE_COUNT).map(createRecipe);
}
