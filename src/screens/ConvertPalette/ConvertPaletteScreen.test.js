import { screen } from '@testing-library/react-native';
import {
  ABADDON_BLACK,
  MEPHISTON_RED,
  KHORNE_RED,
  VALLEJO_BLACK,
  VALLEJO_WHITE,
} from '../../../test/fixtures/paints';
import { createProjectContext } from '../../../test/fixtures/projects';
import { renderProject } from '../../../test/projectSteps';
import { readStoredState } from '../../../test/createTestStores';
import { pressButton } from '../../../test/renderApp';

async function renderConversion(ownedPaints = []) {
  const drafts = [{ paint: MEPHISTON_RED }, { paint: ABADDON_BLACK }];
  const context = await createProjectContext({ drafts });
  context.stores.inventory.getState().addPaints(ownedPaints, 1);
  const user = await renderProject(context);
  await pressButton(user, 'Convert');
  async function readBrandIds() {
    const { entries } = await readStoredState(context.services, 'projects');
    return entries.map(entry => entry.paintSnapshot.brandId);
  }
  return { user, readBrandIds };
}

test('converting to a brand swaps every accepted paint', async () => {
  const { user, readBrandIds } = await renderConversion();
  await user.press(screen.getByRole('radio', { name: 'Vallejo' }));

  await pressButton(user, 'Swap 2 paints');

  expect(await readBrandIds()).toEqual(['vallejo', 'vallejo']);
});

test('a declined swap keeps its paint', async () => {
  const { user, readBrandIds } = await renderConversion();
  await user.press(screen.getByRole('radio', { name: 'Vallejo' }));
  await user.press(screen.getByRole('checkbox', { name: /Mephiston Red/ }));

  await pressButton(user, 'Swap 1 paint');

  expect(await readBrandIds()).toEqual(['citadel', 'vallejo']);
});

test('Undo restores the converted paints', async () => {
  const { user, readBrandIds } = await renderConversion();
  await user.press(screen.getByRole('radio', { name: 'Vallejo' }));
  await pressButton(user, 'Swap 2 paints');

  await pressButton(user, 'Undo');

  expect(await readBrandIds()).toEqual(['citadel', 'citadel']);
});

test('among owned paints, only a near replacement is preselected', async () => {
  await renderConversion([VALLEJO_BLACK]);

  expect(screen.getByRole('checkbox', { name: /Abaddon Black/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Mephiston Red/ })).not.toBeChecked();
});

test('a replacement chosen among the other matches is accepted, however distant', async () => {
  const { user } = await renderConversion([KHORNE_RED, VALLEJO_WHITE]);
  await pressButton(user, 'Other matches for Mephiston Red');

  await pressButton(user, new RegExp(VALLEJO_WHITE.sku));

  const swapRow = await screen.findByRole('checkbox', { name: /Mephiston Red/ });
  expect(swapRow).toHaveTextContent(new RegExp(VALLEJO_WHITE.sku));
  expect(swapRow).toBeChecked();
});

test('an empty inventory is explained', async () => {
  await renderConversion();

  expect(screen.getByText(/Your shelf is empty/)).toBeOnTheScreen();
});
