import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaintTags } from '../../components/PaintTags';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { SPACING } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { joinDetails } from '../../utils/joinDetails';
import { FinishBackdrop } from './FinishBackdrop';
import { useHeroColors } from './useHeroColors';

const PHONE_SPACE_ABOVE_LABEL = 92;
const TABLET_SPACE_ABOVE_LABEL = 220;

/** The paint's color and finish. The label is on the flat color, which keeps its contrast. */
export function PaintHero({ paint }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { background, foreground } = useHeroColors(paint);
  const spaceAboveLabel = useIsTablet() ? TABLET_SPACE_ABOVE_LABEL : PHONE_SPACE_ABOVE_LABEL;

  return (
    <View style={[styles.hero, { backgroundColor: background }]}>
      <View style={[styles.finish, { height: insets.top + spaceAboveLabel }]}>
        {Boolean(paint.hex) && <FinishBackdrop paint={paint} />}
      </View>
      <View style={styles.label}>
        <Text variant="bodyMedium" color={foreground}>
          {joinDetails(paint.brandName, paint.line, paint.sku)}
        </Text>
        <Text role="heading" variant="display" color={foreground} maxFontSizeMultiplier={1.3}>
          {paint.name}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color={foreground}>
            {joinDetails(paint.hex, t(`results.detail.finishes.${paint.finish}`))}
          </Text>
          <PaintTags paint={paint} color={foreground} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  hero: { borderBottomWidth: 0.5, borderBottomColor: colors.hairline },
  finish: { overflow: 'hidden' },
  label: { gap: 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
