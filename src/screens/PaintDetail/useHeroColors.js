import { getFillStartHex } from '../../components/PaintFill';
import { useTheme } from '../../components/theme/ThemeProvider';
import { getContrastingHex } from '../../utils/color/contrast';

/** Returns the hero's `background`, its `foreground`, and `topBackground` under the status bar. */
export function useHeroColors(paint) {
  const { colors } = useTheme();
  const background = paint.hex ?? colors.surfaceMuted;
  return {
    background,
    foreground: getContrastingHex(background),
    topBackground: paint.hex ? getFillStartHex(paint) : background,
  };
}
