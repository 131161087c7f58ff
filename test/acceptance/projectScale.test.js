import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import sum from 'lodash/sum';
import { createEntryRecord } from '../../src/modules/projects/paletteEntry';
import { createProjectRecord } from '../../src/modules/projects/project';
import { createTestStores, readStoredState } from '../createTestStores';
import { chooseProjectAction } from '../projectSteps';
import { pressButton, renderApp } from '../renderApp';

const PROJECT_COUNT = 200;
const ENTRY_COUNT = 100;
const MAX_VALUE_BYTES = 1_000_000;

async function storeLargeCollection() {
  const { stores, services, catalog } = await createTestStores();
  const drafts = catalog
    .getAllPaints()
    .filter(paint => paint.lab)
    .slice(0, ENTRY_COUNT)
    .map((paint, index) => ({
      paint,
      sample: paint,
      deltaE: 1.25,
      label: 'base',
      modelPart: `Part ${index % 10}`,
    }));
  const projects = range(PROJECT_COUNT).map(index =>
    createProjectRecord({ name: `Squad ${index}` }),
  );
  const entries = projects.flatMap(project =>
    drafts.map((draft, sortOrder) => ({ ...createEntryRecord(project.id, draft), sortOrder })),
  );
  await stores.persistence.commitChanges({ projects: { projects, entries } });
  return services;
}

test('200 projects of 100 entries are listed, opened and saved', async () => {
  const services = await storeLargeCollection();
  const { user } = await renderApp({ services, tab: 'Projects' });

  await pressButton(user, /^Squad 199, /);
  expect(screen.getByText(/^No category · 100 paints/)).toBeOnTheScreen();
  await chooseProjectAction(user, 'Archive');

  const { projects, entries } = await readStoredState(services, 'projects');
  expect(projects).toHaveLength(PROJECT_COUNT);
  expect(projects.at(-1).status).toBe('archived');
  expect(entries).toHaveLength(PROJECT_COUNT * ENTRY_COUNT);
});

test('200 projects of 100 entries store no value above 1 MB', async () => {
  const { keyValueStorage } = await storeLargeCollection();

  const values = await keyValueStorage.getMany(await keyValueStorage.getAllKeys());

  const byteCounts = Object.values(values).map(value => Buffer.byteLength(value));
  expect(sum(byteCounts)).toBeGreaterThan(MAX_VALUE_BYTES);
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_VALUE_BYTES);
});
