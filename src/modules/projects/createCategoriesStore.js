import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { createCategoryFieldsSchema } from './category';
import { getNextSortOrder, moveItem, sortBySortOrder } from './sortOrder';

/** `addCategory` and `renameCategory` throw a ValiError for an empty, long or duplicate name. */
export function createCategoriesStore() {
  return createStore((set, get) => ({
    categories: [],

    addCategory(name) {
      const { categories } = get();
      const fields = v.parse(createCategoryFieldsSchema(categories), { name });
      const category = { id: createUuid(), ...fields, sortOrder: getNextSortOrder(categories) };
      set({ categories: [...categories, category] });
      return category;
    },

    renameCategory(categoryId, name) {
      const { categories } = get();
      const fields = v.parse(createCategoryFieldsSchema(categories, categoryId), { name });
      set({
        categories: categories.map(category =>
          category.id === categoryId ? { ...category, ...fields } : category,
        ),
      });
    },

    moveCategory(categoryId, toIndex) {
      const categories = sortBySortOrder(get().categories);
      const fromIndex = categories.findIndex(category => category.id === categoryId);
      set({
        categories: moveItem(categories, fromIndex, toIndex).map((category, sortOrder) => ({
          ...category,
          sortOrder,
        })),
      });
    },

    /** Use `deleteCategory`, which also updates the projects of the category. */
    removeCategory(categoryId) {
      set({ categories: get().categories.filter(category => category.id !== categoryId) });
    },
  }));
}
