import { act, screen } from '@testing-library/react-native';
import { createTestStores } from '../createTestStores';
import { MEPHISTON_RED, NULN_OIL, VALLEJO_BLACK } from '../fixtures/paints';
import { openGalleryPhoto, tapPhoto } from '../pickerSteps';
import { renderApp } from '../renderApp';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const originalApis = Object.fromEntries(NETWORK_APIS.map(name => [name, globalThis[name]]));
const callNetwork = jest.fn(() => {
  throw new TypeError('Network request failed');
});

beforeEach(() => NETWORK_APIS.forEach(name => (globalThis[name] = callNetwork)));
afterEach(() => Object.assign(globalThis, originalApis));

test('Acceptance check 9: Offline, a match, a search and a barcode lookup make no request', async () => {
  const { stores, services } = await createTestStores();
  stores.inventory.getState().addPaints([MEPHISTON_RED, NULN_OIL]);
  await stores.persistence.flush();
  const app = await renderApp({ services, tab: 'Picker' });

  await openGalleryPhoto(app, { hex: MEPHISTON_RED.hex });
  await tapPhoto();
  const [closestMatch] = await screen.findAllByRole('button', { name: /ΔE/ });
  expect(closestMatch).toHaveTextContent(/Mephiston Red/);

  await app.user.press(screen.getByRole('tab', { name: 'Inventory' }));
  await app.user.type(screen.getByRole('searchbox'), 'nuln');
  expect(await screen.findByText('Nuln Oil')).toBeOnTheScreen();
  expect(screen.queryByText('Mephiston Red')).toBeNull();

  await app.user.press(screen.getByRole('button', { name: 'Scan barcode' }));
  await act(async () => services.controls.feedBarcode(VALLEJO_BLACK.barcodes[0]));
  expect(await screen.findByRole('heading', { name: 'Black' })).toBeOnTheScreen();

  expect(callNetwork).not.toHaveBeenCalled();
});
