import { fireEvent, screen, within } from '@testing-library/react-native';
import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import {
  addToNewProject,
  expectEveryMatchRow,
  getMatchRows,
  renderPaintDetail,
  renderPicker,
} from '../../../test/resultsSteps';

const ownMephistonRed = ({ inventory }) => inventory.addPaint(MEPHISTON_RED);

test('it lists 10 equivalents, none of the same brand', async () => {
  await renderPaintDetail('Mephiston Red');

  expect(getMatchRows()).toHaveLength(10);
  expectEveryMatchRow(/^(?!.*Citadel)/);
});

test('one tap limits the equivalents to a brand', async () => {
  const { press } = await renderPaintDetail('Mephiston Red');

  await press('Vallejo', 'checkbox');

  expectEveryMatchRow(/Vallejo · /);
});

test("the type filter starts at the paint's type", async () => {
  await renderPaintDetail('Nuln Oil');

  expect(screen.getByRole('button', { name: 'Paint type: Wash' })).toBeOnTheScreen();
});

test('the shades of a paint use that paint as the base', async () => {
  const { press } = await renderPaintDetail('Coal Black');

  await press('Shades', 'tab');

  const row = screen.getByRole('button', { name: /^Swatch of Coal Black/ });
  expect(within(row).getByText('Base')).toBeOnTheScreen();
});

test("Back from an equivalent's detail returns to the first paint", async () => {
  const { user, press } = await renderPaintDetail('Mephiston Red');
  await user.press(getMatchRows()[0]);
  expect(screen.queryByRole('heading', { name: 'Mephiston Red' })).toBeNull();

  await press('Back');

  expect(await screen.findByRole('heading', { name: 'Mephiston Red' })).toBeOnTheScreen();
});

test('the stepper stores the quantity', async () => {
  const { press, readStoredState } = await renderPaintDetail('Mephiston Red');

  await press('Increase quantity of Mephiston Red');
  await press('Increase quantity of Mephiston Red');

  expect((await readStoredState('inventory')).items).toMatchObject([
    { paintId: MEPHISTON_RED.id, quantity: 2 },
  ]);
});

test.each(['Done', 'Close'])('the note is stored when its sheet closes with %s', async name => {
  const { press, readStoredState } = await renderPaintDetail('Mephiston Red', ownMephistonRed);
  await press('Add a note');

  fireEvent.changeText(screen.getByLabelText('Note'), 'Nearly dry ');
  await press(name);

  expect((await readStoredState('inventory')).items).toMatchObject([{ note: 'Nearly dry' }]);
});

test('To buy puts the paint on the shopping list', async () => {
  const { press, readStoredState } = await renderPaintDetail('Mephiston Red');

  await press('To buy');

  expect((await readStoredState('shopping')).items).toMatchObject([{ paintId: MEPHISTON_RED.id }]);
});

test('Add to project stores an entry with no sample and no ΔE', async () => {
  const app = await renderPaintDetail('Mephiston Red');

  await app.press('Add to project');
  await addToNewProject(app);

  expect((await app.readStoredState('projects')).entries).toMatchObject([
    { paintId: MEPHISTON_RED.id, sample: null, deltaE: null },
  ]);
});

test('Add to project is hidden while projects are off', async () => {
  await renderPaintDetail('Mephiston Red', ({ settings }) =>
    settings.updateSettings({ projectsEnabled: false }),
  );

  expect(screen.queryByRole('button', { name: 'Add to project' })).toBeNull();
});

test('a product with no color explains why it has no equivalents', async () => {
  await renderPaintDetail('Lahmian Medium');

  expect(screen.getByRole('heading', { name: 'No colour to compare' })).toBeOnTheScreen();
});

test('a product that is not matchable has a notice above its equivalents', async () => {
  await renderPaintDetail('Lahmian Medium', ({ catalogOverrides }) =>
    catalogOverrides.setColorOverride('citadel/lahmian-medium', '#EEEEEE'),
  );

  expect(screen.getByText(/left out of matches/)).toBeOnTheScreen();
  expect(getMatchRows()).toHaveLength(10);
});

test('a paint that left the catalog keeps its name and has equivalents', async () => {
  const { press } = await renderPicker(({ inventory }) =>
    inventory.addPaint({ ...MEPHISTON_RED, id: 'removed', name: 'Old Red' }),
  );

  await press('Inventory', 'tab');
  await press(/^Swatch of Old Red/);

  expect(await screen.findByText(/no longer in the catalog/)).toBeOnTheScreen();
  expect(getMatchRows()).toHaveLength(10);
});
