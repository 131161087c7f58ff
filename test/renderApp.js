import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import { createMemoryServices } from './services/createMemoryServices';

/**
 * Renders the whole app and waits for its first screen. To start with data, fill the stores of
 * `createTestStores(services)` and await `stores.persistence.flush()` first.
 *
 * @param tab Optional accessible name of the tab to open.
 */
export async function renderApp({ services = createMemoryServices(), tab } = {}) {
  const user = userEvent.setup();
  const { unmount } = render(<App services={services} />);
  await screen.findAllByRole('heading');
  if (tab) await user.press(screen.getByRole('tab', { name: tab }));
  return { services, user, unmount };
}
