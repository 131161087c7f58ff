import {
  ABADDON_BLACK,
  LEADBELCHER,
  MACRAGGE_BLUE,
  MEPHISTON_RED,
  NULN_OIL,
  WHITE_SCAR,
} from '../../../test/fixtures/paints';
import { createColorFromHex } from '../../utils/color/createColor';
import { suggestMixtures } from './suggestMixtures';

const LIGHT_BLUE = { color: createColorFromHex('#3C6FA8') };

test('returns recipes when a mixture beats every single paint', async () => {
  const { status, recipes } = await suggestMixtures(LIGHT_BLUE, [MACRAGGE_BLUE, WHITE_SCAR]);

  expect(status).toBe('found');
  expect(recipes[0].components).toHaveLength(2);
});

test('counts only opaque paints as ingredients', async () => {
  const suggestion = await suggestMixtures(LIGHT_BLUE, [MACRAGGE_BLUE, NULN_OIL, LEADBELCHER]);

  expect(suggestion).toEqual({ status: 'tooFewPaints' });
});

test('names the nearest paint when no mixture improves on it', async () => {
  const suggestion = await suggestMixtures({ color: MEPHISTON_RED }, [WHITE_SCAR, MEPHISTON_RED]);

  expect(suggestion).toEqual({
    status: 'noImprovement',
    nearestMatch: { paint: MEPHISTON_RED, deltaE: 0 },
  });
});

test('never uses the source paint as an ingredient', async () => {
  const source = { color: MEPHISTON_RED, paint: MEPHISTON_RED };

  expect(await suggestMixtures(source, [MEPHISTON_RED, WHITE_SCAR])).toEqual({
    status: 'tooFewPaints',
  });
});

test.each([LEADBELCHER, NULN_OIL])('offers no opaque recipe for $name', async paint => {
  const suggestion = await suggestMixtures({ color: paint, paint }, [ABADDON_BLACK, WHITE_SCAR]);

  expect(suggestion).toEqual({ status: 'notOpaque' });
});
