import { screen } from '@testing-library/react-native';
import { createTestStores } from './createTestStores';
import { renderApp } from './renderApp';

/** Presses the button whose name is the string `name` or matches that RegExp, once it appears. */
export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Renders the app on the stored data of a createProjectContext result, and opens "Knight". */
export async function renderProject({ stores, services }) {
  await stores.persistence.flush();
  const { user } = await renderApp({ services });
  await pressButton(user, /^Knight, /);
  return user;
}

export async function chooseProjectAction(user, name) {
  await pressButton(user, 'Project actions');
  await pressButton(user, name);
}

/** Returns the state of one store as a restart would load it. */
export async function readStoredState(services, storeName) {
  return (await createTestStores(services)).stores[storeName].getState();
}
