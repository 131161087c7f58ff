import once from 'lodash/once';
import uniqBy from 'lodash/uniqBy';
import { createColorFromHex } from '../../utils/color/createColor';
import { buildSearchIndex } from './buildSearchIndex';
import { convertCustomRecordToPaint } from './customPaint';
import { normalizeBarcode } from './normalizeBarcode';
import { querySearchIndex } from './querySearchIndex';

function appendCustomBrands(brands, customPaints) {
  const customBrands = customPaints.map((paint, index) => ({
    id: paint.brandId,
    name: paint.brandName,
    sortOrder: brands.length + index,
    aliases: [],
  }));
  return uniqBy([...brands, ...customBrands], 'id');
}

function correctPaintColor(paint, hex) {
  const wasMissingColor = paint.hex === null && (paint.isCustom || paint.finish !== 'other');
  return {
    ...paint,
    ...createColorFromHex(hex),
    isMatchable: paint.isMatchable || wasMissingColor,
    isColorCorrected: true,
    catalogHex: paint.hex,
  };
}

/**
 * Returns `catalog` with a painter's changes applied, behind the same interface. Lookups delegate
 * to `catalog`, so its indexes are never rebuilt.
 */
export function applyCatalogOverrides(
  catalog,
  { customPaints: customRecords = [], colorOverrides = [], barcodeLinks = [] },
) {
  const customPaints = customRecords.map(record =>
    convertCustomRecordToPaint(record, catalog.getBrands()),
  );
  const customPaintsById = new Map(customPaints.map(paint => [paint.id, paint]));
  const linkedIdsByBarcode = new Map(
    barcodeLinks.map(link => [normalizeBarcode(link.barcode), link.paintId]),
  );

  function getOriginalPaint(paintId) {
    return customPaintsById.get(paintId) ?? catalog.getPaintById(paintId);
  }

  const getCorrectedPaints = once(() => {
    const entries = colorOverrides.flatMap(({ paintId, hex }) => {
      const paint = getOriginalPaint(paintId);
      return paint ? [[paint, correctPaintColor(paint, hex)]] : [];
    });
    return new Map(entries);
  });

  function applyCorrection(paint) {
    return getCorrectedPaints().get(paint) ?? paint;
  }

  function getPaintById(paintId) {
    return applyCorrection(getOriginalPaint(paintId));
  }

  function findPaintByBarcode(barcode) {
    const linkedId = linkedIdsByBarcode.get(normalizeBarcode(barcode));
    const linkedPaint = linkedId ? getPaintById(linkedId) : null;
    return linkedPaint ?? applyCorrection(catalog.findPaintByBarcode(barcode));
  }

  const getAllPaints = once(() =>
    customPaints.length === 0 && colorOverrides.length === 0
      ? catalog.getAllPaints()
      : catalog.getAllPaints().concat(customPaints).map(applyCorrection),
  );
  const getBrands = once(() =>
    customPaints.length === 0
      ? catalog.getBrands()
      : appendCustomBrands(catalog.getBrands(), customPaints),
  );
  const getCustomSearchIndex = once(() => buildSearchIndex(customPaints, getBrands()));

  function searchOriginalPaints(text, options) {
    const catalogHits = catalog.searchPaints(text, options);
    const customHits = querySearchIndex(getCustomSearchIndex(), text, options);
    if (customHits.length === 0) {
      return catalogHits;
    }
    // Searching the union of both hit lists puts them in one rank order.
    const hitIndex = buildSearchIndex([...customHits, ...catalogHits], getBrands());
    return querySearchIndex(hitIndex, text, options);
  }

  return {
    getAllPaints,
    getBrands,
    getCatalogMeta: catalog.getCatalogMeta,
    getPaintById,
    findPaintByBarcode,
    searchPaints: (text, options) => searchOriginalPaints(text, options).map(applyCorrection),
  };
}
