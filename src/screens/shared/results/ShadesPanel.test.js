import { screen } from '@testing-library/react-native';
import { MACRAGGE_BLUE } from '../../../../test/fixtures/paints';
import { addToNewProject, renderResults } from '../../../../test/resultsSteps';

const BLUE = '#22519A';
const ownMacraggeBlue = ({ inventory }) => inventory.addPaint(MACRAGGE_BLUE);

async function renderShades(hex, seedStores) {
  const app = await renderResults(hex, seedStores);
  await app.press('Shades', 'tab');
  return app;
}

test('Add all stores the ramp and the wash in order, with labels', async () => {
  const app = await renderShades(BLUE);

  await app.press('Add all 6 to project…');
  await addToNewProject(app);

  const { entries } = await app.readStoredState('projects');
  expect(entries.map(entry => entry.label)).toEqual([
    'deep shade',
    'shade',
    'base',
    'highlight',
    'edge highlight',
    'wash',
  ]);
});

test('a step with no fair candidate says so', async () => {
  const { press } = await renderShades(MACRAGGE_BLUE.hex, ownMacraggeBlue);

  await press('Owned only', 'checkbox');

  expect(screen.getByText('Highlight: no fair match')).toBeOnTheScreen();
});

test('a step with no fair candidate is not added to the project', async () => {
  const app = await renderShades(MACRAGGE_BLUE.hex, ownMacraggeBlue);
  await app.press('Owned only', 'checkbox');

  await app.press('Add to project…');
  await addToNewProject(app);

  expect((await app.readStoredState('projects')).entries).toMatchObject([
    { paintId: MACRAGGE_BLUE.id },
  ]);
});

test('a color near white explains its shorter ramp', async () => {
  await renderShades('#FFFFFF');

  expect(screen.getByText(/so it has fewer steps/)).toBeOnTheScreen();
});

test('filters that leave no paint offer the fix instead of an empty ramp', async () => {
  const { press } = await renderShades(BLUE);

  await press('Owned only', 'checkbox');

  expect(screen.getByRole('button', { name: "Show paints I don't own" })).toBeOnTheScreen();
});

test('Add all is hidden while projects are off', async () => {
  await renderShades(BLUE, ({ settings }) => settings.updateSettings({ projectsEnabled: false }));

  expect(screen.getByText('Deep shade')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /to project/ })).toBeNull();
});
