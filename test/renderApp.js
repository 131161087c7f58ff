import { render, screen, userEvent } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { App } from '../src/App';
import { createTestStores, readStoredState } from './createTestStores';
import { createMemoryServices } from './services/createMemoryServices';

/** Presses the control whose name is the string `name` or matches that RegExp, once it appears. */
export async function pressButton(user, name, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}

async function seedStorage(services, seedStores) {
  const { stores } = await createTestStores(services);
  seedStores(mapValues(omit(stores, 'persistence'), store => store.getState()));
  await stores.persistence.flush();
}

/**
 * Renders the whole app and waits for its first screen.
 *
 * @param tab Optional accessible name of the tab to open.
 * @param seedStores Optional; stores the initial data, given each store's actions by store name.
 */
export async function renderApp({ services = createMemoryServices(), tab, seedStores } = {}) {
  if (seedStores) await seedStorage(services, seedStores);
  const user = userEvent.setup();
  const { unmount } = render(<App services={services} />);
  await screen.findAllByRole('heading');
  if (tab) await pressButton(user, tab, 'tab');
  return {
    services,
    user,
    unmount,
    press: (name, role) => pressButton(user, name, role),
    readStoredState: storeName => readStoredState(services, storeName),
  };
}
