import { loadApp } from '../src/modules/app/loadApp';
import { createMemoryServices } from './services/createMemoryServices';

/** Starts the app without its screens. Pass the same `services` again to simulate a restart. */
export async function createTestStores(services = createMemoryServices()) {
  const { stores, catalog } = await loadApp(services);
  return { stores, services, catalog };
}

/** Returns the state of one store as a restart would load it. */
export async function readStoredState(services, storeName) {
  return (await createTestStores(services)).stores[storeName].getState();
}
