import once from 'lodash/once';
import { buildSearchIndex } from './buildSearchIndex';
import { normalizeBarcode } from './normalizeBarcode';
import { querySearchIndex } from './querySearchIndex';
import { validateCatalogShape } from './validateCatalogShape';

function buildIdIndex(paints) {
  const paintsById = new Map();
  paints.forEach(paint => {
    paintsById.set(paint.id, paint);
    paint.formerIds?.forEach(formerId => paintsById.set(formerId, paint));
  });
  return paintsById;
}

function buildBarcodeIndex(paints) {
  const paintsByBarcode = new Map();
  paints.forEach(paint => {
    paint.barcodes.forEach(barcode => paintsByBarcode.set(normalizeBarcode(barcode), paint));
  });
  return paintsByBarcode;
}

/**
 * Returns the read-only catalog over `{meta, brands, paints}`. Each index is built on first use,
 * and a lookup that finds nothing returns null.
 */
export function createCatalog(catalogData) {
  validateCatalogShape(catalogData);
  const { meta, brands, paints } = catalogData;
  const getIdIndex = once(() => buildIdIndex(paints));
  const getBarcodeIndex = once(() => buildBarcodeIndex(paints));
  const getSearchIndex = once(() => buildSearchIndex(paints, brands));

  return {
    getAllPaints: () => paints,
    getBrands: () => brands,
    getCatalogMeta: () => meta,
    getPaintById: paintId => getIdIndex().get(paintId) ?? null,
    findPaintByBarcode: barcode => getBarcodeIndex().get(normalizeBarcode(barcode)) ?? null,
    searchPaints: (text, options) => querySearchIndex(getSearchIndex(), text, options),
  };
}
