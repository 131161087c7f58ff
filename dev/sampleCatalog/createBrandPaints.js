import { createColorFromHex } from '../../src/utils/color/createColor';
import { createVallejoBarcode } from './createVallejoBarcode';

/** Expands a brand table (see README.md) into catalog paint records. */
export function createBrandPaints(brandTable) {
  const paintsById = new Map();
  for (const group of brandTable.groups) {
    for (const row of group.rows) {
      const fields = createPaintFields(brandTable, group, row);
      const baseId = createBaseId(fields);
      const id = paintsById.has(baseId) ? `${baseId}-${createSlug(group.line)}` : baseId;
      paintsById.set(id, { id, ...fields });
    }
  }
  return [...paintsById.values()];
}

function createPaintFields(brandTable, group, [sku, name, hex, barcodes = []]) {
  const { line, finish, isMatchable = true, discontinued = false } = group;
  return {
    brandId: brandTable.id,
    brandName: brandTable.name,
    line,
    name,
    sku,
    ...createColorFromHex(hex),
    finish,
    isMatchable,
    discontinued,
    barcodes: brandTable.id === 'vallejo' ? [createVallejoBarcode(sku)] : barcodes,
    aliases: [],
  };
}

function createBaseId({ brandId, sku, name }) {
  return brandId === 'citadel' && sku ? `gw:${sku}` : `${brandId}/${createSlug(name)}`;
}

function createSlug(text) {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}
