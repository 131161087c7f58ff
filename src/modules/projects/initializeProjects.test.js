import { createTestStores } from '../../../test/createTestStores';
import { createProjectContext, listPhotoFiles } from '../../../test/fixtures/projects';
import { createMemoryServices } from '../../../test/services/createMemoryServices';
import { deleteCategory } from './deleteRecords';
import { getPhotoPath } from './photoFiles';

async function corruptFirstPhotoRecord(keyValueStorage) {
  const envelope = JSON.parse((await keyValueStorage.getMany(['projects'])).projects);
  envelope.data.photos[0].width = 'invalid';
  await keyValueStorage.setMany({ projects: JSON.stringify(envelope) });
}

test('the first launch creates default categories in the system language', async () => {
  const services = createMemoryServices({ locale: { getLanguageTags: () => ['es-ES'] } });

  const { stores } = await createTestStores(services);

  expect(stores.categories.getState().categories[0].name).toBe('Ejército');
});

test('deleted default categories are not created again', async () => {
  const { stores, services } = await createTestStores();
  stores.categories.getState().categories.forEach(({ id }) => deleteCategory(stores, id));
  await stores.persistence.flush();

  const restarted = await createTestStores(services);

  expect(restarted.stores.categories.getState().categories).toEqual([]);
});

test('start-up removes a photo file that has no record', async () => {
  const { services, files, photos } = await createProjectContext({ photoCount: 1 });
  await files.writeText(getPhotoPath(files, 'orphan.jpg'), 'content');

  await createTestStores(services);

  expect(await listPhotoFiles(files)).toEqual([photos[0].fileName]);
});

test('the file of an unreadable record survives that start-up and the next', async () => {
  const { services, files, photos } = await createProjectContext({ photoCount: 1 });
  await corruptFirstPhotoRecord(services.keyValueStorage);

  await createTestStores(services);
  const { stores } = await createTestStores(services);

  expect(stores.persistence.loadStatus.projects).toBe('intact');
  expect(await listPhotoFiles(files)).toEqual([photos[0].fileName]);
});
