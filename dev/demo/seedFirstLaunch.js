import { loadApp } from '../../src/modules/app/loadApp';
import { seedInventory } from './seedInventory';
import { seedLongNames } from './seedLongNames';
import { seedProjects } from './seedProjects';

/** Writes `settings` and the `demo` data through the app's own stores, if storage is empty. */
export async function seedFirstLaunch(services, { demo, settings }) {
  const isStorageEmpty = (await services.keyValueStorage.getAllKeys()).length === 0;
  if (!isStorageEmpty || !(demo || settings)) return;

  const app = { ...(await loadApp(services)), services };
  if (settings) app.stores.settings.getState().updateSettings(settings);
  if (demo) {
    seedInventory(app);
    await seedProjects(app);
  }
  if (demo === 'longNames') seedLongNames(app);
  await app.stores.persistence.flush();
}
