import once from 'lodash/once';
import fs from 'node:fs';
import { CATALOG_PATH } from '../../scripts/catalog/catalogPaths';
import { createCatalog } from '../../src/modules/catalog/createCatalog';

/** Returns the generated `{meta, brands, paints}`, parsed once per test file. */
export const loadFullCatalogData = once(() => {
  if (!fs.existsSync(CATALOG_PATH)) {
    throw new Error(`${CATALOG_PATH} does not exist. Run "npm run catalog:build".`);
  }
  return JSON.parse(fs.readFileSync(CATALOG_PATH, 'utf8'));
});

/** Returns createCatalog's interface over the generated catalog. */
export function loadFullCatalog() {
  return createCatalog(loadFullCatalogData());
}
