import { getPaintType } from '../catalog/paintType';
import { findMixtures } from './findMixtures';
import { rankIngredients } from './mixtureRules';

const UNMIXABLE_PAINT_TYPES = ['metallic', 'wash', 'contrast'];

/**
 * Finds recipes for `source` (`{color, paint}`; `paint` is optional and is never an ingredient), or
 * the reason that there are none. `options` is passed to findMixtures.
 *
 * @returns {Promise<{status: string, recipes?: object[], nearestMatch?: object}>} `status` is
 *   `found`, `notOpaque`, `tooFewPaints` or `noImprovement`; the last has `nearestMatch`.
 */
export async function suggestMixtures({ color, paint: sourcePaint }, ownedPaints, options) {
  if (sourcePaint && UNMIXABLE_PAINT_TYPES.includes(getPaintType(sourcePaint))) {
    return { status: 'notOpaque' };
  }
  const paints = ownedPaints.filter(paint => paint.id !== sourcePaint?.id);
  const ingredients = rankIngredients(color.lab, paints);
  if (ingredients.length < 2) return { status: 'tooFewPaints' };

  const recipes = await findMixtures(color.lab, paints, options);
  return recipes.length > 0
    ? { status: 'found', recipes }
    : { status: 'noImprovement', nearestMatch: ingredients[0] };
}
