import { normalizeText } from '../../utils/text/normalizeText';

/** Returns the brands whose name or alias contains `query`; all of them for a blank `query`. */
export function searchBrands(brands, query) {
  const normalizedQuery = normalizeText(query).trim();
  return brands.filter(brand =>
    [brand.name, ...brand.aliases].some(name => normalizeText(name).includes(normalizedQuery)),
  );
}
