import { createCategoriesStore } from './createCategoriesStore';
import { sortBySortOrder } from './sortOrder';

function getNames(store) {
  return sortBySortOrder(store.getState().categories).map(category => category.name);
}

test('addCategory appends a trimmed name', () => {
  const store = createCategoriesStore();

  store.getState().addCategory('Army');
  store.getState().addCategory('  Busts ');

  expect(getNames(store)).toEqual(['Army', 'Busts']);
});

test.each([
  ['   ', 'nameRequired'],
  ['x'.repeat(31), 'nameTooLong'],
  ['ARMY ', 'categoryNameTaken'],
])('addCategory rejects "%s" with %s', (name, errorCode) => {
  const store = createCategoriesStore();
  store.getState().addCategory('Army');

  expect(() => store.getState().addCategory(name)).toThrow(errorCode);
});

test('renameCategory accepts another case of the current name', () => {
  const store = createCategoriesStore();
  const category = store.getState().addCategory('army');

  store.getState().renameCategory(category.id, 'Army');

  expect(getNames(store)).toEqual(['Army']);
});

test('moveCategory moves a category to the given index', () => {
  const store = createCategoriesStore();
  const [first] = ['Army', 'Busts'].map(store.getState().addCategory);

  store.getState().moveCategory(first.id, 1);

  expect(getNames(store)).toEqual(['Busts', 'Army']);
});
