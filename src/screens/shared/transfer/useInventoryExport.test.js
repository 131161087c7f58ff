import { screen } from '@testing-library/react-native';
import { createTestStores } from '../../../../test/createTestStores';
import { createFilledContext } from '../../../../test/fixtures/backups';
import { renderApp } from '../../../../test/renderApp';

async function exportInventory({ services }) {
  const { user } = await renderApp({ services, tab: 'Settings' });
  await user.press(screen.getByRole('button', { name: /Export/ }));
}

test('an export saves a CSV file and reports its paint count', async () => {
  const context = await createFilledContext();

  await exportInventory(context);

  expect(await screen.findByText('Exported 2 paints')).toBeOnTheScreen();
  expect(context.services.controls.savedDocuments).toMatchObject([{ mimeType: 'text/csv' }]);
});

test('an empty inventory is not exported', async () => {
  const context = await createTestStores();

  await exportInventory(context);

  expect(await screen.findByText(/nothing to export/)).toBeOnTheScreen();
  expect(context.services.controls.savedDocuments).toEqual([]);
});

test('a failed write is reported', async () => {
  const context = await createFilledContext();
  context.services.controls.injectFailure({ methodPattern: /writeText/ });

  await exportInventory(context);

  expect(await screen.findByText(/couldn't be written/)).toBeOnTheScreen();
});
