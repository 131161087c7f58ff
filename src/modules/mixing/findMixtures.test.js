import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { createTestPaint, hexArbitrary } from '../../../test/fixtures/colors';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { convertRgbToLab } from '../../utils/color/convertRgbToLab';
import { createColorFromHex } from '../../utils/color/createColor';
import { findMixtures } from './findMixtures';
import { predictMixture } from './predictMixture';

const BLUE = createTestPaint('#3A6EA5');
const YELLOW = createTestPaint('#E8C840');
const RED = createTestPaint('#B03030');
const WHITE = createTestPaint('#F5F5F5');
const PAINTS = [BLUE, YELLOW, RED, WHITE];
const GREEN_COMPONENTS = [
  { paint: BLUE, partCount: 2 },
  { paint: YELLOW, partCount: 1 },
];
const GREEN_LAB = predictLab(GREEN_COMPONENTS);

function predictLab(components) {
  return convertRgbToLab(
    predictMixture(components.map(({ paint, partCount }) => ({ rgb: paint.rgb, partCount }))),
  );
}

/** Calls `checkRecipe(recipe, targetLab, paints)` for the recipes of arbitrary inputs. */
function assertForEveryRecipe(checkRecipe) {
  expect.hasAssertions();
  const hexesArbitrary = fc.uniqueArray(hexArbitrary, { minLength: 2, maxLength: 10 });
  return fc.assert(
    fc.asyncProperty(hexArbitrary, hexesArbitrary, async (targetHex, hexes) => {
      const { lab } = createColorFromHex(targetHex);
      const paints = hexes.map(hex => createTestPaint(hex));
      (await findMixtures(lab, paints)).forEach(recipe => checkRecipe(recipe, lab, paints));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
}

test('the first recipe for the color of a mixture is that mixture', async () => {
  const [recipe] = await findMixtures(GREEN_LAB, PAINTS);

  expect(recipe.components).toEqual(GREEN_COMPONENTS);
});

test('a third paint is used where two are not enough', async () => {
  const targetLab = predictLab([
    { paint: YELLOW, partCount: 4 },
    { paint: RED, partCount: 1 },
    { paint: BLUE, partCount: 1 },
  ]);

  const [recipe] = await findMixtures(targetLab, PAINTS);

  expect(new Set(recipe.components.map(({ paint }) => paint))).toEqual(
    new Set([YELLOW, RED, BLUE]),
  );
});

test('a recipe has two or three distinct paints in at most 8 whole parts', () =>
  assertForEveryRecipe(({ components }) => {
    expect([2, 3]).toContain(components.length);
    expect(new Set(components.map(({ paint }) => paint)).size).toBe(components.length);
    expect(components.every(({ partCount }) => Number.isInteger(partCount))).toBe(true);
    expect(sumBy(components, 'partCount')).toBeLessThanOrEqual(8);
  }));

test('a recipe beats the best single paint by ΔE 1.5 or more', () =>
  assertForEveryRecipe(({ components }, targetLab, paints) => {
    const bestSingleDeltaE = Math.min(...paints.map(({ lab }) => computeDeltaE(targetLab, lab)));

    expect(computeDeltaE(targetLab, predictLab(components))).toBeLessThanOrEqual(
      bestSingleDeltaE - 1.5,
    );
  }));

test('a near paint with an adjustment is preferred to an exact mixture of distant paints', async () => {
  const nearGreen = createTestPaint('#3F7058');

  const [recipe] = await findMixtures(GREEN_LAB, [...PAINTS, nearGreen]);

  expect(recipe.components[0].paint).toBe(nearGreen);
});

test.each([
  ['a paint already matches', BLUE.lab, PAINTS],
  ['there is one paint', GREEN_LAB, [BLUE]],
  ['there is no paint', GREEN_LAB, []],
  ['the second paint is not opaque', GREEN_LAB, [BLUE, { ...YELLOW, finish: 'wash' }]],
])('there is no recipe if %s', async (_, targetLab, paints) => {
  expect(await findMixtures(targetLab, paints)).toEqual([]);
});

test('progress rises to 1, and timers run during the search', async () => {
  const fractions = [];
  let fractionAtTimer;
  setTimeout(() => (fractionAtTimer = fractions.at(-1) ?? 0), 0);

  await findMixtures(GREEN_LAB, PAINTS, { onProgress: fraction => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
  expect(fractionAtTimer).toBeLessThan(1);
});

test('a cancelled search stops early with no recipe', async () => {
  const onProgress = jest.fn();

  const recipes = await findMixtures(GREEN_LAB, PAINTS, { onProgress, isCancelled: () => true });

  expect(recipes).toEqual([]);
  expect(onProgress).not.toHaveBeenCalledWith(1);
});
