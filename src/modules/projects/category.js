import * as v from 'valibot';

export const MAX_CATEGORY_NAME_LENGTH = 30;

// Validation messages are error codes, which screens translate.
const categoryNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('nameRequired'),
  v.maxLength(MAX_CATEGORY_NAME_LENGTH, 'nameTooLong'),
);

export const categorySchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: categoryNameSchema,
  sortOrder: v.pipe(v.number(), v.integer()),
});

/** Returns the category whose name equals `name`, ignoring case, or null. */
export function findCategoryByName(categories, name) {
  const lowerCaseName = name.trim().toLowerCase();
  return categories.find(category => category.name.toLowerCase() === lowerCaseName) ?? null;
}

/** The editable fields of a category. `categoryId` names the one being renamed, if any. */
export function createCategoryFieldsSchema(categories, categoryId = null) {
  const otherCategories = categories.filter(category => category.id !== categoryId);
  return v.object({
    name: v.pipe(
      categoryNameSchema,
      v.check(name => !findCategoryByName(otherCategories, name), 'categoryNameTaken'),
    ),
  });
}
