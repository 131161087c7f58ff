import { catalogLoader } from './catalogLoader';

const mockEvaluateCatalog = jest.fn();
jest.mock('../../generated/catalog.json', () => mockEvaluateCatalog(), { virtual: true });

beforeEach(() => jest.resetModules());

test('importing catalogLoader does not evaluate the catalog', () => {
  mockEvaluateCatalog.mockClear();

  require('./catalogLoader');

  expect(mockEvaluateCatalog).not.toHaveBeenCalled();
});

test('loadCatalogData resolves with the bundled catalog', async () => {
  const catalogData = { meta: {}, brands: [], paints: [] };
  mockEvaluateCatalog.mockReturnValue(catalogData);

  expect(await catalogLoader.loadCatalogData()).toBe(catalogData);
});

test('loadCatalogData rejects if evaluating the catalog throws', async () => {
  mockEvaluateCatalog.mockImplementation(() => {
    throw new Error('Out of memory.');
  });

  await expect(catalogLoader.loadCatalogData()).rejects.toThrow('Out of memory.');
});
