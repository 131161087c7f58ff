import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH = 360;

/** Returns how many paint rows fit side by side in the window. */
export function useListColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(width / (MIN_ROW_WIDTH * fontScale)));
}
