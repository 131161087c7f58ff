import { pressButton, renderApp } from './renderApp';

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
