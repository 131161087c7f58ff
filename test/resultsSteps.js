import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

export function renderPicker(seedStores) {
  return renderApp({ tab: 'Picker', seedStores });
}

/** Renders the results of a typed color. */
export async function renderResults(hex, seedStores) {
  const app = await renderPicker(seedStores);
  fireEvent.changeText(screen.getByLabelText('Hex code'), hex);
  await app.press('Match this colour');
  return app;
}

/** Renders the detail of the first search result for `name`. */
export async function renderPaintDetail(name, seedStores) {
  const app = await renderPicker(seedStores);
  await app.press(/Find a paint/);
  fireEvent.changeText(await screen.findByRole('searchbox'), name);
  const [firstResult] = await screen.findAllByRole('button', { name: new RegExp(name) });
  await app.user.press(firstResult);
  await screen.findByRole('heading', { name });
  return app;
}

export function getMatchRows() {
  return screen.queryAllByRole('button', { name: /ΔE/ });
}

/** Asserts that there are match rows, and that the text of each matches `pattern`. */
export function expectEveryMatchRow(pattern) {
  const rows = getMatchRows();
  expect(rows.length).toBeGreaterThan(0);
  rows.forEach(row => expect(row).toHaveTextContent(pattern));
}

/** Completes the "Add to project" sheet when no project exists yet. */
export async function addToNewProject({ press }) {
  fireEvent.changeText(await screen.findByLabelText('Project name'), 'Knight');
  await press('Create project and add');
  await screen.findByRole('button', { name: 'Open' });
}
