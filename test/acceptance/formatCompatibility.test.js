import fs from 'node:fs';
import path from 'node:path';
import { createTestStores } from '../createTestStores';
import { restoreBackupBytes } from '../fixtures/backups';
import { readUserData } from '../fixtures/userData';
import storedEntries from '../fixtures/version-1/storage.json';
import { createMemoryServices } from '../services/createMemoryServices';

// The fixtures are what version 1 wrote, and are never regenerated. A schema change that fails
// these tests needs a migration.
const BACKUP_PATH = path.join(__dirname, '../fixtures/version-1/backup.zip');

const EXPECTED_DATA = {
  settings: { theme: 'dark', matchLimit: 30 },
  inventory: {
    data: {
      items: [
        { paintId: 'gw:21-04', quantity: 2, note: 'añadir "más"' },
        { paintSnapshot: { name: 'Swamp Sludge' }, quantity: 0 },
      ],
    },
  },
  shopping: { data: { items: [{ paintId: 'gw:24-14' }] } },
  catalogOverrides: {
    data: {
      customPaints: [{ brandName: 'Garage Mix', paintType: 'wash', hex: '#3B4A21' }],
      colorOverrides: [{ paintId: 'gw:24-14', hex: '#101010' }],
      barcodeLinks: [{ paintId: 'gw:24-14', barcode: '4006381333931' }],
    },
  },
  categories: {
    data: { categories: expect.arrayContaining([expect.objectContaining({ name: 'Army' })]) },
  },
  projects: {
    projects: [{ name: 'Knight', notes: 'Thin coats', status: 'active' }],
    photos: [{ lightingReference: { referenceType: 'paper' } }, { lightingReference: null }],
    entries: [
      { paintId: 'gw:21-08', modelPart: 'Armour', samplePoint: { x: 0.43, y: 0.42 }, deltaE: 7.5 },
      { mixture: { components: [{ partCount: 2 }, { partCount: 1 }] } },
      { paintId: 'gw:21-03', label: 'base', sample: null },
    ],
  },
};

async function loadVersion1Storage() {
  const services = createMemoryServices();
  await services.keyValueStorage.setMany(storedEntries);
  return createTestStores(services);
}

async function restoreVersion1Backup() {
  const context = await createTestStores();
  await restoreBackupBytes(context, fs.readFileSync(BACKUP_PATH));
  return readUserData(context);
}

test('storage written by version 1 has no damaged document', async () => {
  const { stores } = await loadVersion1Storage();

  expect(Object.values(stores.persistence.loadStatus)).not.toContain('damaged');
});

test('storage written by version 1 loads all its data', async () => {
  expect(await readUserData(await loadVersion1Storage())).toMatchObject(EXPECTED_DATA);
});

test('a backup made by version 1 restores all its data', async () => {
  expect(await restoreVersion1Backup()).toMatchObject(EXPECTED_DATA);
});

test('a backup made by version 1 restores its photos', async () => {
  const { projects } = await restoreVersion1Backup();

  expect(projects.photos.map(photo => photo.content)).toEqual([
    expect.stringContaining('#22519A'),
    expect.stringContaining('#960C09'),
  ]);
});
