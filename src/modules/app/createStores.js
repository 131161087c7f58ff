import { createCatalogOverridesStore } from '../catalog/createCatalogOverridesStore';
import { createInventoryStore } from '../inventory/createInventoryStore';
import { createCategoriesStore } from '../projects/createCategoriesStore';
import { createProjectsStore } from '../projects/createProjectsStore';
import { createSettingsStore } from '../settings/createSettingsStore';
import { createShoppingStore } from '../shopping/createShoppingStore';
import { createDocumentRepository } from '../storage/createDocumentRepository';
import { loadPersistence } from '../storage/loadPersistence';
import { DOCUMENTS } from './documents';

/** Returns one loaded store per document, plus their `persistence`. */
export async function createStores({ keyValueStorage, catalog }) {
  const stores = {
    settings: createSettingsStore(),
    inventory: createInventoryStore(),
    shopping: createShoppingStore(),
    catalogOverrides: createCatalogOverridesStore(),
    categories: createCategoriesStore(),
    projects: createProjectsStore(),
  };
  const repository = createDocumentRepository(keyValueStorage);
  const persistence = await loadPersistence({ stores, documents: DOCUMENTS, repository, catalog });
  return { ...stores, persistence };
}
