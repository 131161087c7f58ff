import { resolvePaintReference } from './paintReference';

/**
 * Returns the catalog's paint for `paintId`, else one rebuilt from a stored paint reference, else
 * null. `listReferences` is called only when the paint has left the catalog.
 */
export function findStoredPaint(catalog, paintId, listReferences) {
  const paint = catalog.getPaintById(paintId);
  if (paint) return paint;
  const reference = listReferences().find(candidate => candidate.paintId === paintId);
  return reference ? resolvePaintReference(catalog, reference) : null;
}
