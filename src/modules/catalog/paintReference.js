import * as v from 'valibot';
import { createColorFromHex } from '../../utils/color/createColor';
import { HEX_PATTERN } from '../../utils/color/hex';
import { FINISHES } from './paintType';

/** Valibot entries to spread into the schema of a stored record that refers to a paint. */
export const paintReferenceEntries = {
  paintId: v.pipe(v.string(), v.nonEmpty()),
  paintSnapshot: v.object({
    brandId: v.string(),
    brandName: v.string(),
    line: v.string(),
    name: v.string(),
    sku: v.string(),
    hex: v.nullable(v.pipe(v.string(), v.regex(HEX_PATTERN))),
    finish: v.picklist(FINISHES),
  }),
};

/** The snapshot keeps a stored record readable after its paint leaves the catalog. */
export function createPaintReference({ id, brandId, brandName, line, name, sku, hex, finish }) {
  return { paintId: id, paintSnapshot: { brandId, brandName, line, name, sku, hex, finish } };
}

/** Returns the referenced paint, or one rebuilt from the snapshot with `isMissing: true`. */
export function resolvePaintReference(catalog, { paintId, paintSnapshot }) {
  return (
    catalog.getPaintById(paintId) ?? {
      id: paintId,
      ...paintSnapshot,
      ...createColorFromHex(paintSnapshot.hex),
      isMatchable: false,
      discontinued: false,
      barcodes: [],
      aliases: [],
      isMissing: true,
    }
  );
}

/** Returns `record` with a former `paintId` replaced, and the same object if nothing changes. */
export function canonicalizePaintReference(catalog, record) {
  const paint = catalog.getPaintById(record.paintId);
  return paint && paint.id !== record.paintId
    ? { ...record, ...createPaintReference(paint) }
    : record;
}
