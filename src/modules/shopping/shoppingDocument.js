import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { canonicalizePaintReference, paintReferenceEntries } from '../catalog/paintReference';

const shoppingItemSchema = v.object({
  ...paintReferenceEntries,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

export const shoppingDocument = {
  name: 'shopping',
  version: 1,
  migrations: [],
  schema: v.object({ items: v.array(shoppingItemSchema) }),

  canonicalize({ items }, catalog) {
    const canonicalItems = items.map(item => canonicalizePaintReference(catalog, item));
    return { items: uniqBy(canonicalItems, 'paintId') };
  },
};
