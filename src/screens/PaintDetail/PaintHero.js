import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaintFill } from '../../components/PaintFill';
import { PaintTags } from '../../components/PaintTags';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { joinDetails } from '../../utils/joinDetails';
import { useHeroColors } from './useHeroColors';

const PHONE_SPACE_ABOVE_LABEL = 80;
const TABLET_SPACE_ABOVE_LABEL = 220;

/** The paint's color and finish. The label has the flat color behind it, to keep its contrast. */
export function PaintHero({ paint }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { background, foreground } = useHeroColors(paint);
  const spaceAboveLabel = useIsTablet() ? TABLET_SPACE_ABOVE_LABEL : PHONE_SPACE_ABOVE_LABEL;

  return (
    <View
      style={[
        styles.hero,
        { paddingTop: insets.top + spaceAboveLabel, backgroundColor: background },
      ]}
    >
      {Boolean(paint.hex) && <PaintFill paint={paint} style={styles.fill} />}
      <View style={[styles.label, { backgroundColor: background }]}>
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
  hero: {
    alignItems: 'flex-start',
    paddingRight: SPACING.lg,
    borderBottomWidth: 0.5,
    borderBottomColor: colors.hairline,
  },
  fill: { position: 'absolute', inset: 0 },
  label: {
    maxWidth: '100%',
    gap: 2,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopRightRadius: RADII.card,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
