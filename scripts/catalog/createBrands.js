import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { normalizeText } from '../../src/utils/text/normalizeText';
import { BRAND_ALIASES, BRAND_IDS_BY_SLUG, BRAND_NAMES, MAIN_BRAND_IDS } from './brandTable';
import { getPriority } from './getPriority';

export function getBrandId({ brandSlug }) {
  return BRAND_IDS_BY_SLUG[brandSlug] ?? brandSlug;
}

function createBrand([id, brandFiles]) {
  const sourceNames = brandFiles.map(file => file.brand);
  const allNames = [
    BRAND_NAMES[id] ?? sourceNames[0],
    ...sourceNames,
    ...(BRAND_ALIASES[id] ?? []),
  ];
  const [name, ...aliases] = uniqBy(allNames, normalizeText);
  return { id, name, aliases };
}

/** Returns the brands of the parsed source files, in display order. */
export function createBrands(brandFiles) {
  const brands = Object.entries(groupBy(brandFiles, getBrandId)).map(createBrand);
  return sortBy(brands, [
    brand => getPriority(MAIN_BRAND_IDS, brand.id),
    brand => normalizeText(brand.name),
  ]).map((brand, sortOrder) => ({ ...brand, sortOrder }));
}
