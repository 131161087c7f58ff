/**
 * Evaluates the bundled catalog on the first call. A try block around the require would make it
 * an optional dependency for Metro, and a build without the catalog would then succeed.
 */
async function loadCatalogData() {
  return require('../../generated/catalog.json');
}

export const catalogLoader = { loadCatalogData };
