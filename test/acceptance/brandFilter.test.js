import { expectEveryMatchRow, getMatchRows, renderResults } from '../resultsSteps';

test('Acceptance check 3: Brand filter shows only the one brand left selected', async () => {
  const { press } = await renderResults('#22519A');

  for (const brandName of ['Citadel', 'Army Painter', 'AK Interactive']) {
    await press(brandName, 'checkbox');
  }

  expect(getMatchRows()).toHaveLength(20);
  expectEveryMatchRow(/Vallejo · /);
});
