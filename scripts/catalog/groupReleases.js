import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { formatLine } from './formatLine';

const VOLUME_SUFFIX = /,? \d+ ?ml$/i;

function getGroupKey(product, brand) {
  if (product.lineage) {
    return product.lineage;
  }
  const name = product.name.replace(VOLUME_SUFFIX, '').toLowerCase();
  return [formatLine(product, brand), name, product.productCode ?? product.id].join('|');
}

/**
 * Groups the source products of `brand` that are one paint: the releases of a Citadel lineage, and
 * rows with the same line, name and product code. Each group starts with its newest release.
 */
export function groupReleases(products, brand) {
  return Object.values(groupBy(products, product => getGroupKey(product, brand))).map(releases =>
    sortBy(releases, [
      release => release.status !== 'current',
      release => Boolean(release.supersededBy),
      release => !release.supersedes,
      release => release.details.volumeMl,
    ]),
  );
}
