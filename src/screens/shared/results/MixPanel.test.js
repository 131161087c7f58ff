import { screen } from '@testing-library/react-native';
import { MACRAGGE_BLUE, WHITE_SCAR } from '../../../../test/fixtures/paints';
import { addToNewProject, renderResults } from '../../../../test/resultsSteps';

const LIGHT_BLUE = '#3C6FA8';

async function renderMix(hex, paints = [MACRAGGE_BLUE, WHITE_SCAR]) {
  const app = await renderResults(hex, ({ inventory }) => inventory.addPaints(paints));
  await app.press('Mix', 'tab');
  return app;
}

test('a recipe shows its parts and no ΔE', async () => {
  await renderMix(LIGHT_BLUE);

  await screen.findByText('Predicted mix');

  expect(screen.getAllByText(/^\d parts?$/)).toHaveLength(2);
  expect(screen.queryByText(/ΔE/)).toBeNull();
});

test('a recipe is saved to a project with its sample', async () => {
  const app = await renderMix(LIGHT_BLUE);

  await app.press('Save to project…');
  await addToNewProject(app);

  const [entry] = (await app.readStoredState('projects')).entries;
  expect(entry.sample.hex).toBe(LIGHT_BLUE);
  expect(entry.mixture.components.map(component => component.paintId).sort()).toEqual([
    MACRAGGE_BLUE.id,
    WHITE_SCAR.id,
  ]);
});

test('with one owned paint it offers to add paints', async () => {
  await renderMix(LIGHT_BLUE, [MACRAGGE_BLUE]);

  expect(await screen.findByRole('button', { name: 'Add paints' })).toBeOnTheScreen();
});

test('it names the owned paint that is already as close as a mix', async () => {
  await renderMix(MACRAGGE_BLUE.hex);

  expect(
    await screen.findByText('Your Macragge Blue is already as close as a mix.'),
  ).toBeOnTheScreen();
});

test('it does not call a distant paint close', async () => {
  await renderMix('#FFFF00');

  expect(await screen.findByRole('heading', { name: 'No mix gets closer' })).toBeOnTheScreen();
});
