import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { formatLine } from './formatLine';
import { formatName, hasVolumeSuffix } from './formatName';

function getNameKey(product, brand) {
  return `${formatLine(product, brand)}|${formatName(product).toLowerCase()}`;
}

/** Returns the product of which `product` is another bottle size, or `product` itself. */
function findStandardSize(product, namesakes) {
  const standardSize = namesakes.find(namesake => !hasVolumeSuffix(namesake.name));
  return hasVolumeSuffix(product.name) && standardSize ? standardSize : product;
}

function sortNewestFirst(releases) {
  return sortBy(releases, [
    release => release.status !== 'current',
    release => Boolean(release.supersededBy),
    release => hasVolumeSuffix(release.name),
    release => !release.supersedes,
    release => release.details.volumeMl,
  ]);
}

/**
 * Groups the source products of `brand` that are one paint: the releases of a Citadel lineage, rows
 * with the same line, name and code, and bottle sizes of a color. The newest release comes first.
 */
export function groupReleases(products, brand) {
  const productsByName = groupBy(products, product => getNameKey(product, brand));

  function getGroupKey(product) {
    const nameKey = getNameKey(product, brand);
    const { id, productCode } = findStandardSize(product, productsByName[nameKey]);
    return product.lineage ?? `${nameKey}|${productCode ?? id}`;
  }

  return Object.values(groupBy(products, getGroupKey)).map(sortNewestFirst);
}
