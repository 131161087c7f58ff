import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 700;

/** True when the window is wide enough for two columns. */
export function useIsTablet() {
  return useWindowDimensions().width >= MIN_TABLET_WIDTH;
}
