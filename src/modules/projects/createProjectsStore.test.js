import { KHORNE_RED, MACRAGGE_BLUE, MEPHISTON_RED } from '../../../test/fixtures/paints';
import { createProjectsStore } from './createProjectsStore';
import { removeEntry } from './paletteEdits';
import { filterProjects, getProject, getProjectEntries } from './projectSelectors';

afterEach(() => jest.useRealTimers());

test.each([
  [{ name: ' ' }, 'nameRequired'],
  [{ name: 'x'.repeat(61) }, 'nameTooLong'],
  [{ name: 'Knight', notes: 'x'.repeat(2001) }, 'notesTooLong'],
])('createProject rejects invalid fields, case %#', (fields, errorCode) => {
  expect(() => createProjectsStore().getState().createProject(fields)).toThrow(errorCode);
});

test('updateProject changes only the given fields', () => {
  const store = createProjectsStore();
  const { id } = store.getState().createProject({ name: 'Knight', notes: 'Prime black' });

  store.getState().updateProject(id, { status: 'archived' });

  expect(getProject(store.getState(), id)).toMatchObject({
    name: 'Knight',
    notes: 'Prime black',
    status: 'archived',
  });
});

test('a palette change makes its project the most recently updated', () => {
  jest.useFakeTimers();
  const store = createProjectsStore();
  const first = store.getState().createProject({ name: 'First' });
  store.getState().createProject({ name: 'Second' });
  jest.advanceTimersByTime(1000);

  store.getState().addEntries(first.id, [{ paint: MEPHISTON_RED }]);

  expect(filterProjects(store.getState().projects, {})[0].name).toBe('First');
});

test('filterProjects combines status and category', () => {
  const store = createProjectsStore();
  store.getState().createProject({ name: 'Expected', categoryId: 'army' });
  store.getState().createProject({ name: 'Archived', categoryId: 'army', status: 'archived' });
  store.getState().createProject({ name: 'Uncategorized' });

  const projects = filterProjects(store.getState().projects, {
    status: 'active',
    categoryId: 'army',
  });

  expect(projects).toMatchObject([{ name: 'Expected' }]);
});

test('an entry added without a photo has no sample and no deltaE', () => {
  const store = createProjectsStore();
  const { id } = store.getState().createProject({ name: 'Knight' });

  store.getState().addEntries(id, [{ paint: MEPHISTON_RED }]);

  expect(store.getState().entries).toMatchObject([
    { paintId: MEPHISTON_RED.id, sample: null, samplePoint: null, deltaE: null },
  ]);
});

test('addEntries ignores a project that does not exist', () => {
  const store = createProjectsStore();

  store.getState().addEntries('deleted', [{ paint: MEPHISTON_RED }]);

  expect(store.getState().entries).toEqual([]);
});

test('a model part keeps its position when its first entry is removed', () => {
  const store = createProjectsStore();
  const { id } = store.getState().createProject({ name: 'Knight' });
  store.getState().addEntries(id, [
    { paint: MEPHISTON_RED, modelPart: 'Shield' },
    { paint: MACRAGGE_BLUE, modelPart: 'Armour' },
    { paint: KHORNE_RED, modelPart: 'Shield' },
  ]);

  store.getState().editPalette(id, entries => removeEntry(entries, entries[0].id));

  expect(getProjectEntries(store.getState(), id)).toMatchObject([
    { modelPart: 'Shield' },
    { modelPart: 'Armour' },
  ]);
});

test('editPalette keeps the identity of an entry that neither changes nor moves', () => {
  const store = createProjectsStore();
  const { id } = store.getState().createProject({ name: 'Knight' });
  store.getState().addEntries(id, [{ paint: MEPHISTON_RED }, { paint: MEPHISTON_RED }]);
  const [firstEntry] = store.getState().entries;

  store.getState().editPalette(id, entries => entries.slice(0, 1));

  expect(store.getState().entries[0]).toBe(firstEntry);
});
