import * as v from 'valibot';
import { categorySchema } from './category';

export const categoriesDocument = {
  name: 'categories',
  version: 1,
  migrations: [],
  schema: v.object({ categories: v.array(categorySchema) }),
};
