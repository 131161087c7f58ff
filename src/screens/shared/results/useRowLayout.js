import { useWindowDimensions } from 'react-native';
import { useIsTablet } from '../../../components/theme/useIsTablet';

// Widths at the default text size. Large text counts as a narrower row.
const MIN_SCORE_COLUMN_WIDTH = 300;
const MIN_LABEL_COLUMN_WIDTH = 360;

export const TABLET_PANEL_WIDTH = 384;

/** Tells whether a result row has room at its right for a ΔE or a part count, and for a longer label. */
export function useRowLayout() {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = (useIsTablet() ? TABLET_PANEL_WIDTH : width) / fontScale;
  return {
    hasScoreColumn: rowWidth >= MIN_SCORE_COLUMN_WIDTH,
    hasLabelColumn: rowWidth >= MIN_LABEL_COLUMN_WIDTH,
  };
}
