import { screen } from '@testing-library/react-native';
import { MEPHISTON_RED, NULN_OIL } from '../../../../test/fixtures/paints';
import { expectEveryMatchRow, getMatchRows, renderResults } from '../../../../test/resultsSteps';

async function openRowActions(seedStores) {
  const app = await renderResults(MEPHISTON_RED.hex, seedStores);
  await app.press('Actions for Mephiston Red');
  return app;
}

test('a row shows name, ΔE, brand, line, SKU, owned badge and closeness', async () => {
  await renderResults(MEPHISTON_RED.hex, ({ inventory }) => inventory.addPaint(MEPHISTON_RED, 2));

  for (const text of [
    'Mephiston Red',
    'ΔE 0.00',
    'Citadel · Base',
    '21-03',
    'owned ×2',
    'Very close',
  ]) {
    expect(getMatchRows()[0]).toHaveTextContent(text, { exact: false });
  }
});

test('a row says in which direction the paint differs', async () => {
  const { press } = await renderResults('#D04038', ({ inventory }) =>
    inventory.addPaint(MEPHISTON_RED),
  );

  await press('Owned only', 'checkbox');

  expectEveryMatchRow(/darker/);
});

test('the list has as many rows as the matchLimit setting', async () => {
  await renderResults(MEPHISTON_RED.hex, ({ settings }) =>
    settings.updateSettings({ matchLimit: 10 }),
  );

  expect(getMatchRows()).toHaveLength(10);
});

test('the list ends with the accuracy line', async () => {
  await renderResults(MEPHISTON_RED.hex);

  expect(screen.getByText(/Catalog colours are approximate/)).toBeOnTheScreen();
});

test('Add to inventory shows the owned badge', async () => {
  const { press } = await openRowActions();

  await press('Add to inventory');

  expect(getMatchRows()[0]).toHaveTextContent(/owned ×1/);
});

test('Undo reverts Add to inventory', async () => {
  const { press, readStoredState } = await openRowActions();
  await press('Add to inventory');

  await press('Undo');

  expect((await readStoredState('inventory')).items).toEqual([]);
});

test('Add to inventory at the maximum quantity says that nothing was added', async () => {
  const { press } = await openRowActions(({ inventory }) => inventory.addPaint(MEPHISTON_RED, 99));

  await press('Add to inventory');

  expect(screen.getByRole('alert')).toHaveTextContent(/can't count any more pots/);
});

test('Add to shopping list stores the paint', async () => {
  const { press, readStoredState } = await openRowActions();

  await press('Add to shopping list');

  expect((await readStoredState('shopping')).items).toMatchObject([{ paintId: MEPHISTON_RED.id }]);
});

test('a listed paint can be removed from the shopping list', async () => {
  const { press, readStoredState } = await openRowActions(({ shopping }) =>
    shopping.addPaints([MEPHISTON_RED]),
  );

  await press('Remove from shopping list');

  expect((await readStoredState('shopping')).items).toEqual([]);
});

test('Equivalents opens the paint detail', async () => {
  const { press } = await openRowActions();

  await press('Equivalents');

  expect(await screen.findByRole('tab', { name: 'Equivalents' })).toBeSelected();
});

test('Add to project is hidden while projects are off', async () => {
  await openRowActions(({ settings }) => settings.updateSettings({ projectsEnabled: false }));

  expect(screen.getByRole('button', { name: 'Add to inventory' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to project…' })).toBeNull();
});

test('Owned only with an empty inventory offers to show the other paints', async () => {
  const { press } = await renderResults(MEPHISTON_RED.hex);
  await press('Owned only', 'checkbox');

  await press("Show paints I don't own");

  expect(getMatchRows()).toHaveLength(20);
});

test('a type that hides every owned paint offers all types', async () => {
  const { press } = await renderResults(MEPHISTON_RED.hex, ({ inventory }) =>
    inventory.addPaint(NULN_OIL),
  );
  await press('Owned only', 'checkbox');

  await press('Show all types');

  expectEveryMatchRow(/Nuln Oil/);
});
