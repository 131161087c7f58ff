import { useWindowDimensions } from 'react-native';
import { useIsTablet } from '../../../components/theme/useIsTablet';

const MIN_CARD_WIDTH = 260;

/** Returns how many project cards fit side by side: one on a phone, several on a tablet. */
export function useProjectColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  return isTablet ? Math.max(1, Math.floor(width / (MIN_CARD_WIDTH * fontScale))) : 1;
}
