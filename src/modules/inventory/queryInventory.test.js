import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import {
  KHORNE_RED,
  MACRAGGE_BLUE,
  MEPHISTON_RED,
  VALLEJO_BLACK,
} from '../../../test/fixtures/paints';
import { createCatalog } from '../catalog/createCatalog';
import { createInventoryStore } from './createInventoryStore';
import { createInventoryFilter, listInventoryPaints } from './queryInventory';

const catalog = createCatalog(sampleCatalogData);

function createInventoryState(extraPaints = []) {
  const store = createInventoryStore();
  store.getState().setQuantity(VALLEJO_BLACK, 1);
  store.getState().setQuantity(MEPHISTON_RED, 0);
  store.getState().setQuantity(MACRAGGE_BLUE, 3);
  store.getState().setQuantity(KHORNE_RED, 2);
  store.getState().addPaints(extraPaints);
  return store.getState();
}

function getFilteredNames(filter, state = createInventoryState()) {
  const paints = listInventoryPaints(state, catalog, 'name');
  return createInventoryFilter(paints, catalog.getBrands())(filter, state).map(paint => paint.name);
}

test.each([
  ['brand', ['Khorne Red', 'Macragge Blue', 'Mephiston Red', 'Black']],
  ['name', ['Black', 'Khorne Red', 'Macragge Blue', 'Mephiston Red']],
  ['quantity', ['Mephiston Red', 'Black', 'Khorne Red', 'Macragge Blue']],
  ['color', ['Khorne Red', 'Mephiston Red', 'Macragge Blue', 'Black']],
])('listInventoryPaints sorts by %s', (sortKey, expectedNames) => {
  const paints = listInventoryPaints(createInventoryState(), catalog, sortKey);

  expect(paints.map(paint => paint.name)).toEqual(expectedNames);
});

test.each([
  ['name', { query: 'red' }, ['Khorne Red', 'Mephiston Red']],
  ['SKU', { query: '70.950' }, ['Black']],
  ['brand name', { query: 'vallejo' }, ['Black']],
  ['brand id', { brandIds: ['vallejo'] }, ['Black']],
  ['quantity', { maxQuantity: 1 }, ['Black', 'Mephiston Red']],
  ['query and quantity together', { query: 'red', maxQuantity: 1 }, ['Mephiston Red']],
])('the filter selects by %s', (description, filter, expectedNames) => {
  expect(getFilteredNames(filter)).toEqual(expectedNames);
});

test('the filter finds a paint that has left the catalog', () => {
  const state = createInventoryState([{ ...KHORNE_RED, id: 'removed-id', name: 'Scab Red' }]);

  expect(getFilteredNames({ query: 'scab' }, state)).toEqual(['Scab Red']);
});
