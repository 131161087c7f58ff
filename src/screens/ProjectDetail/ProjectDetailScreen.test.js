import { screen } from '@testing-library/react-native';
import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { createProjectContext } from '../../../test/fixtures/projects';
import { chooseProjectAction, renderProject } from '../../../test/projectSteps';
import { readStoredState } from '../../../test/createTestStores';
import { pressButton } from '../../../test/renderApp';

test('Copy recipe puts the palette on the clipboard', async () => {
  const context = await createProjectContext({ drafts: [{ paint: MEPHISTON_RED, label: 'base' }] });
  const user = await renderProject(context);

  await chooseProjectAction(user, 'Copy recipe as text');

  expect(context.services.clipboard.copyText).toHaveBeenCalledWith(
    'Knight\n\n- base: Mephiston Red (Citadel Base 21-03)',
  );
});

test('Duplicate opens the copy', async () => {
  const user = await renderProject(await createProjectContext({ photoCount: 1 }));

  await chooseProjectAction(user, 'Duplicate');

  expect(await screen.findByRole('heading', { name: 'Knight (copy)' })).toBeOnTheScreen();
});

test('an archived project leaves the Dashboard', async () => {
  const user = await renderProject(await createProjectContext());

  await chooseProjectAction(user, 'Archive');
  await pressButton(user, 'Back');

  expect(await screen.findByRole('heading', { name: 'No active projects' })).toBeOnTheScreen();
});

test('a cancelled deletion keeps the project', async () => {
  const context = await createProjectContext();
  const user = await renderProject(context);

  await chooseProjectAction(user, 'Delete project');
  await pressButton(user, 'Cancel');

  expect((await readStoredState(context.services, 'projects')).projects).toHaveLength(1);
});
