import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { PaintFill } from '../../components/PaintFill';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING } from '../../components/theme/scales';

/** The palette before and after `swaps`, as two strips in which each paint touches its successor. */
export function ConversionPreview({ paints, swaps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const replacements = new Map(swaps.map(swap => [swap.paint.id, swap.replacement]));
  const coloredPaints = paints.filter(paint => paint.hex);
  if (coloredPaints.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="captionStrong" color="textMuted">
        {t('projects.convert.before')}
      </Text>
      <View aria-hidden style={styles.strips}>
        {coloredPaints.map(paint => (
          <View key={paint.id} style={styles.pair}>
            <PaintFill paint={paint} />
            <PaintFill paint={replacements.get(paint.id) ?? paint} />
          </View>
        ))}
      </View>
      <Text variant="captionStrong" color="textMuted">
        {t('projects.convert.after')}
      </Text>
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  card: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  strips: {
    height: 80,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 0.5,
    borderColor: colors.hairline,
    borderRadius: RADII.swatch,
  },
  pair: { flex: 1 },
}));
