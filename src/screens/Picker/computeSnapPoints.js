import { SPACING } from '../../components/theme/scales';

export const COMPACT_SHEET_HEIGHT = 184;
export const COMPACT_INDEX = 0;
export const HALF_INDEX = 1;
export const EXPANDED_INDEX = 2;

const HALF_HEIGHT_FRACTION = 0.56;
// Leaves room for one match below the header, the tabs and the chips.
const MIN_HALF_HEIGHT = 290;
// The strip of photo that keeps the sampled point visible above the expanded sheet.
const MIN_PHOTO_HEIGHT = 64;
const MIN_SNAP_DISTANCE = SPACING.xxl;

/**
 * Returns the compact, half and expanded heights of the results sheet, in rising order.
 *
 * @param toolbarBottom The distance from the top of the stage to the bottom of its toolbar.
 */
export function computeSnapPoints({ stageHeight, toolbarBottom, fontScale }) {
  const expandedHeight = stageHeight - toolbarBottom - MIN_PHOTO_HEIGHT;
  const preferredHalfHeight = Math.max(stageHeight * HALF_HEIGHT_FRACTION, MIN_HALF_HEIGHT);
  const halfHeight = Math.min(preferredHalfHeight, expandedHeight - MIN_SNAP_DISTANCE);
  const compactHeight = Math.min(COMPACT_SHEET_HEIGHT * fontScale, halfHeight - MIN_SNAP_DISTANCE);
  return [compactHeight, halfHeight, expandedHeight];
}
