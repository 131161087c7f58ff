import { AppError } from '../../utils/AppError';
import { createCatalog } from '../catalog/createCatalog';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/resolveLanguage';
import { initializeProjects } from '../projects/initializeProjects';
import { createStores } from './createStores';

async function loadCatalog(catalogLoader) {
  try {
    return createCatalog(await catalogLoader.loadCatalogData());
  } catch (cause) {
    throw new AppError('catalogInvalid', 'The catalog is missing or corrupt.', { cause });
  }
}

async function resetTemporaryDirectory(files) {
  await files.remove(files.temporaryDirectory);
  await files.makeDirectory(files.temporaryDirectory);
}

/** Loads all that the first screen needs, and returns `{catalog, stores, i18n}`. */
export async function loadApp(services) {
  const { catalogLoader, files, keyValueStorage, locale } = services;
  const catalog = await loadCatalog(catalogLoader);
  const stores = await createStores({ keyValueStorage, catalog });
  const { language } = stores.settings.getState();
  const i18n = createI18n(resolveLanguage(language, locale.getLanguageTags()));

  // Stored data stays reachable when the disk is full; each file operation reports its own error.
  await resetTemporaryDirectory(files).catch(() => {});
  await initializeProjects({ stores, files, translate: i18n.t });
  return { catalog, stores, i18n };
}
