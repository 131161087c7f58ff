import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
export const MAX_REGULAR_FONT_SCALE = 1.3;

/** True on the smallest phones, and wherever large text leaves as little room. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || fontScale > MAX_REGULAR_FONT_SCALE;
}
