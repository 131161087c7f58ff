import { memoizeByReference } from '../../utils/memoizeByReference';
import { tokenizeText } from '../../utils/text/tokenizeText';

/** Returns the form in which brand names are compared: "Scale 75" equals "scale75". */
export function normalizeBrandName(brandName) {
  return tokenizeText(brandName).join('');
}

const getBrandIndex = memoizeByReference(brands => {
  const entries = brands.flatMap(brand =>
    [brand.name, ...brand.aliases].map(name => [normalizeBrandName(name), brand]),
  );
  return new Map(entries);
});

/** Returns the brand whose name or alias is `brandName`, or null. */
export function findBrandByName(brands, brandName) {
  return getBrandIndex(brands).get(normalizeBrandName(brandName)) ?? null;
}
