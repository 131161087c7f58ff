import { expect, test } from './support/fixtures';

test('Acceptance check 4: ΔE accuracy of the reference pair is 2.0425', async ({ app, page }) => {
  await app.open();

  const deltaE = await page.evaluate(() =>
    window.preview.computeDeltaE({ L: 50, a: 2.6772, b: -79.7751 }, { L: 50, a: 0, b: -82.7485 }),
  );

  expect(deltaE).toBeCloseTo(2.0425, 4);
});
