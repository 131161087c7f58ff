import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CATALOG_PATH = path.join(PROJECT_DIRECTORY, 'generated/catalog.json');
export const SOURCE_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/catalog-source');
