import { useWindowDimensions } from 'react-native';
import { useIsTablet } from '../../../components/theme/useIsTablet';

const MIN_TWO_COLUMN_WIDTH = 360;
const TABLET_PANEL_WIDTH = 390;

/** True when a result row has no room for a second text column, on a small phone or in large text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = useIsTablet() ? TABLET_PANEL_WIDTH : width;
  return rowWidth / fontScale < MIN_TWO_COLUMN_WIDTH;
}
