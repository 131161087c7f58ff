import { screen } from '@testing-library/react-native';
import { renderInventory } from '../../../test/inventorySteps';
import { createMemoryServices } from '../../../test/services/createMemoryServices';

async function scanLabel(labelText, services = createMemoryServices()) {
  services.controls.setDeviceState({ labelText });
  const app = await renderInventory(undefined, services);
  await app.press('Scan label');
  await app.press('Read label');
  return app;
}

test('one tap adds a candidate and returns to the camera', async () => {
  const { press, expectStoredItems } = await scanLabel('CITADEL BASE\nLEADBELCHER\n12 ml');

  await press('Add Leadbelcher');

  expect(screen.getByRole('button', { name: 'Read label' })).toBeEnabled();
  await expectStoredItems([['Leadbelcher', 1]]);
});

test('tapping a candidate shows its sheet before anything is added', async () => {
  const { press, expectStoredItems } = await scanLabel('LEADBELCHER');

  await press(/Swatch of Leadbelcher/);

  expect(await screen.findByRole('button', { name: 'Add and scan next' })).toBeOnTheScreen();
  await expectStoredItems([]);
});

test('a photo with no text asks for a closer one', async () => {
  await scanLabel(' \n');

  expect(
    await screen.findByText('No text recognised. Try closer, better light.'),
  ).toBeOnTheScreen();
});

test('text with no candidate is shown with a search option', async () => {
  await scanLabel('Shake\nwell');

  expect(await screen.findByText('Read: “Shake well”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search by name' })).toBeOnTheScreen();
});

test('a recognizer failure is reported and leaves no photo behind', async () => {
  const recognizeText = jest.fn().mockRejectedValue(new Error('Recognition failed'));
  const services = createMemoryServices({ textRecognizer: { recognizeText } });

  await scanLabel('', services);

  expect(await screen.findByText("The label couldn't be read. Try again.")).toBeOnTheScreen();
  expect(await services.files.exists(recognizeText.mock.calls[0][0])).toBe(false);
});

test('a denied camera is explained, with the search as the alternative', async () => {
  const { press, services } = await renderInventory();
  services.controls.setDeviceState({ isCameraDenied: true });

  await press('Scan label');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search by name' })).toBeOnTheScreen();
});
