import { screen } from '@testing-library/react-native';
import { createTestStores } from '../../../test/createTestStores';
import { readPaintList } from '../../../test/fixtures/paintLists';
import { KHORNE_RED } from '../../../test/fixtures/paints';
import { renderApp } from '../../../test/renderApp';

async function openImport(services) {
  const app = await renderApp({ services, tab: 'Settings' });
  await app.press('Import a paint list');
  return app;
}

async function reviewFile(content, services) {
  const app = await openImport(services);
  app.services.controls.queueDocument('paints.csv', content);
  await app.press('Choose a file');
  return app;
}

async function reviewText(text) {
  const app = await openImport();
  await app.user.paste(screen.getByLabelText('Or paste a list'), text);
  await app.press('Find these paints');
  await screen.findByRole('heading', { name: 'Review import' });
  return app;
}

async function saveImport({ press }) {
  await press(/^Import \d+ paints?$/);
  await screen.findByRole('heading', { name: /imported$/ });
}

/** Returns `[SKU or name, quantity]` of each stored item. */
async function readStoredItems({ services }) {
  const { items } = (await createTestStores(services)).stores.inventory.getState();
  return items.map(({ paintSnapshot, quantity }) => [
    paintSnapshot.sku || paintSnapshot.name,
    quantity,
  ]);
}

test('a reviewed file is not stored before it is confirmed', async () => {
  const app = await reviewFile(readPaintList('paintrack.csv'));

  expect(await screen.findByRole('heading', { name: '6 of 6 rows matched' })).toBeOnTheScreen();
  expect(await readStoredItems(app)).toEqual([]);
});

test('a confirmed import is stored', async () => {
  const app = await reviewText('2x Khorne Red\nNuln Oil');

  await saveImport(app);

  expect(await readStoredItems(app)).toEqual([
    ['21-04', 2],
    ['24-14', 1],
  ]);
});

test('undo removes the import and returns to its review', async () => {
  const app = await reviewText('Khorne Red');
  await saveImport(app);

  await app.press('Undo import');

  expect(await screen.findByRole('button', { name: 'Import 1 paint' })).toBeOnTheScreen();
  expect(await readStoredItems(app)).toEqual([]);
});

test.each([
  ['Set quantities', 2],
  ['Add to mine', 7],
])('"%s" turns 5 owned pots and 2 listed into %i', async (modeLabel, expectedQuantity) => {
  const { stores, services } = await createTestStores();
  stores.inventory.getState().addPaint(KHORNE_RED, 5);
  await stores.persistence.flush();
  const app = await reviewFile('2x Khorne Red', services);

  await app.press(modeLabel, 'tab');
  await saveImport(app);

  expect(await readStoredItems(app)).toEqual([['21-04', expectedQuantity]]);
});

test('a list with only undecided rows cannot be imported', async () => {
  await reviewFile(readPaintList('conflicts.csv'));

  expect(await screen.findByRole('button', { name: 'Nothing to import yet' })).toBeDisabled();
  expect(screen.getByText('4 undecided rows will be skipped')).toBeOnTheScreen();
});

test('a chosen candidate is imported', async () => {
  const app = await reviewText('Vallejo Black x3');

  await app.press(/70\.950/, 'radio');
  await saveImport(app);

  expect(await readStoredItems(app)).toEqual([['70.950', 3]]);
});

test('the first suggestion can be taken for all ambiguous rows at once', async () => {
  const app = await reviewFile('Brand,Line,Name\nCitadel,Layer,Khorne Red\nCitadel,Base,Nuln Oil');

  await app.press('Take the first suggestion for 2 rows');
  await saveImport(app);

  expect(await readStoredItems(app)).toEqual([
    ['21-04', 1],
    ['24-14', 1],
  ]);
});

test('a paint found by search is imported for an unmatched row', async () => {
  const app = await reviewText('mephist');

  await app.press('Search for mephist');
  await app.press(/Base · 21-03/);
  await saveImport(app);

  expect(await readStoredItems(app)).toEqual([['21-03', 1]]);
});

test('all unmatched rows can be kept as custom paints at once', async () => {
  const app = await reviewText('Swamp Sludge\n2x Rat Fur');

  await app.press('Keep these 2 as custom paints');
  await saveImport(app);

  expect(await readStoredItems(app)).toEqual([
    ['Swamp Sludge', 1],
    ['Rat Fur', 2],
  ]);
});

test('a matched row can be skipped', async () => {
  const app = await reviewText('Khorne Red\nNuln Oil');

  await app.press(/Khorne Red/);
  await app.press('Skip Khorne Red');
  await saveImport(app);

  expect(await readStoredItems(app)).toEqual([['24-14', 1]]);
});

test('a total above 99 is reported before saving', async () => {
  await reviewText('60x Khorne Red\n60x Khorne Red');

  expect(
    screen.getByRole('alert', { name: /Khorne Red adds up to more than 99/ }),
  ).toBeOnTheScreen();
});

test('a workbook is refused with the advice to save it as CSV', async () => {
  await reviewFile('PK\x03\x04');

  expect(await screen.findByRole('alert', { name: /save it as CSV/ })).toBeOnTheScreen();
});

test('a failed write is reported and keeps the review', async () => {
  const app = await reviewText('Khorne Red');
  app.services.controls.setDeviceState({ isDiskFull: true });

  await app.press('Import 1 paint');

  expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Import 1 paint' })).toBeEnabled();
});

test('closing the review returns to the pasted text', async () => {
  const { press } = await reviewText('Khorne Red');

  await press('Close');

  expect(screen.getByLabelText('Or paste a list')).toHaveDisplayValue('Khorne Red');
});

test('closing a review that has decisions asks first', async () => {
  const { press } = await reviewText('Swamp Sludge');
  await press('Keep Swamp Sludge as a custom paint');

  await press('Close');

  expect(await screen.findByRole('heading', { name: 'Discard this review?' })).toBeOnTheScreen();
});
