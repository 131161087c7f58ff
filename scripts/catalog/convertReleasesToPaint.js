import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { normalizeBarcode } from '../../src/modules/catalog/normalizeBarcode';
import { createColorFromHex } from '../../src/utils/color/createColor';
import { normalizeSku } from '../../src/utils/text/normalizeSku';
import { formatLine } from './formatLine';
import { formatName } from './formatName';
import { formatSku, getOtherCodes } from './formatSku';
import { getFinish } from './getFinish';
import { isMatchableProduct } from './isMatchableProduct';

const GRADIENT_LINES = ['Contrast', 'Shade'];

function getHex({ details }, brandId) {
  // The flat value of these translucent paints is absent or far lighter than the paint on a model.
  if (brandId === 'citadel' && GRADIENT_LINES.includes(details.set) && details.gradient) {
    const { stops } = details.gradient;
    return stops[Math.floor(stops.length / 2)].hex;
  }
  return details.hex;
}

function getBarcodes({ ean, additionalEans = [], skus = [] }) {
  return compact([ean, ...additionalEans, ...skus.map(sku => sku.ean)]);
}

function getAliases(releases, brandId, name, sku) {
  const candidates = releases.flatMap(release => [
    formatName(release),
    ...(release.formerNames ?? []),
    ...getOtherCodes(release, brandId),
  ]);
  return uniqBy(compact([name, sku, ...candidates]), normalizeSku).filter(
    alias => alias !== name && alias !== sku,
  );
}

/** Returns one paint record for `releases`, a group of source products with the newest first. */
export function convertReleasesToPaint(releases, brand) {
  const [newest] = releases;
  const id = newest.lineage ?? newest.id;
  const name = formatName(newest);
  const sku = formatSku(newest, brand.id);
  const hex = releases.map(release => getHex(release, brand.id)).find(Boolean) ?? null;
  // The record keeps the source's `hex`, so that validation sees a malformed one.
  const { rgb, lab } = createColorFromHex(hex);
  const formerIds = uniq(
    releases.flatMap(release => [release.id, ...(release.formerIds ?? [])]),
  ).filter(formerId => formerId !== id);

  return {
    id,
    brandId: brand.id,
    brandName: brand.name,
    line: formatLine(newest, brand),
    name,
    sku,
    hex,
    rgb,
    lab,
    finish: getFinish(newest, brand.id),
    isMatchable: hex !== null && isMatchableProduct(newest, brand.id),
    discontinued: newest.status !== 'current',
    barcodes: uniqBy(releases.flatMap(getBarcodes), normalizeBarcode),
    aliases: getAliases(releases, brand.id, name, sku),
    ...(formerIds.length > 0 && { formerIds }),
  };
}
