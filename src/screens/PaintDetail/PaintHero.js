import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaintTags } from '../../components/PaintTags';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { SPACING } from '../../components/theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { FinishBackdrop } from './FinishBackdrop';
import { useHeroColors } from './useHeroColors';

/** The paint's color and finish. The label is on the flat color, which keeps its contrast. */
export function PaintHero({ paint, finishHeight }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background, foreground } = useHeroColors(paint);

  return (
    <View style={[styles.hero, { backgroundColor: background }]}>
      <View style={[styles.finish, { height: finishHeight }]}>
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
