import { normalizeBrandName } from './findBrandByName';

/** Returns the brands whose name or alias contains `query`; all of them for a blank `query`. */
export function searchBrands(brands, query) {
  const normalizedQuery = normalizeBrandName(query);
  return brands.filter(brand =>
    [brand.name, ...brand.aliases].some(name => normalizeBrandName(name).includes(normalizedQuery)),
  );
}
