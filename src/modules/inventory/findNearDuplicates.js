import { getPaintType } from '../catalog/paintType';

const NEAR_DUPLICATE_DELTA_E = 3;

/** Returns `[{paint, deltaE}]` for the other owned paints of the same type within ΔE 3. */
export function findNearDuplicates(matcher, paint, ownedPaintIds) {
  if (!paint.lab) {
    return [];
  }
  const paintIds = ownedPaintIds.filter(paintId => paintId !== paint.id);
  return matcher
    .rankPaints(paint.lab, { paintIds, paintType: getPaintType(paint), limit: paintIds.length })
    .filter(match => match.deltaE <= NEAR_DUPLICATE_DELTA_E);
}
