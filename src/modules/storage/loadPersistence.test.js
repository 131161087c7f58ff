import { createTestStores } from '../../../test/createTestStores';
import { MEPHISTON_RED } from '../../../test/fixtures/paints';

async function readThemeAfterRestart(services) {
  return (await createTestStores(services)).stores.settings.getState().theme;
}

test('a change is there after a restart', async () => {
  const { stores, services } = await createTestStores();

  stores.settings.getState().updateSettings({ theme: 'dark' });
  await stores.persistence.flush();

  expect(await readThemeAfterRestart(services)).toBe('dark');
});

test('changes to two stores in one synchronous run are one transaction', async () => {
  const { stores, services } = await createTestStores();
  await stores.persistence.flush();
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  stores.settings.getState().updateSettings({ theme: 'dark' });
  stores.inventory.getState().addPaint(MEPHISTON_RED);
  await stores.persistence.flush();

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['settings', 'inventory'],
  ]);
});

test('a failed write keeps the state and is reported', async () => {
  const { stores, services } = await createTestStores();
  services.controls.setDeviceState({ isDiskFull: true });

  stores.settings.getState().updateSettings({ theme: 'dark' });

  expect(await stores.persistence.flush()).toBe(false);
  expect(stores.settings.getState().theme).toBe('dark');
  expect(stores.persistence.statusStore.getState().hasWriteFailed).toBe(true);
});

test('the next write includes the changes of a failed one', async () => {
  const { stores, services } = await createTestStores();
  services.controls.setDeviceState({ isDiskFull: true });
  stores.settings.getState().updateSettings({ theme: 'dark' });
  await stores.persistence.flush();
  services.controls.setDeviceState({ isDiskFull: false });

  stores.inventory.getState().addPaint(MEPHISTON_RED);
  await stores.persistence.flush();

  expect(await readThemeAfterRestart(services)).toBe('dark');
});

test('commitChanges leaves the stores unchanged when the write fails', async () => {
  const { stores, services } = await createTestStores();
  services.controls.setDeviceState({ isDiskFull: true });

  const commit = stores.persistence.commitChanges({ settings: { theme: 'dark' } });

  await expect(commit).rejects.toMatchObject({ code: 'storageWriteFailed' });
  expect(stores.settings.getState().theme).toBe('system');
});

test('a damaged document is repaired once, not at every start', async () => {
  const { services } = await createTestStores();
  await services.keyValueStorage.setMany({ settings: '{"version":1,"data":{"theme":"dark"}}' });
  await createTestStores(services);

  const { stores } = await createTestStores(services);

  expect(stores.persistence.loadStatus.settings).toBe('intact');
  expect(stores.settings.getState().theme).toBe('dark');
});

test('a document of a newer version is never overwritten', async () => {
  const { services } = await createTestStores();
  const entries = { inventory: '{"version":2,"data":{}}' };
  await services.keyValueStorage.setMany(entries);

  await expect(createTestStores(services)).rejects.toMatchObject({ code: 'documentTooNew' });

  expect(await services.keyValueStorage.getMany(['inventory'])).toEqual(entries);
});
