import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ColorStrip } from '../../components/ColorStrip';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../components/theme/scales';

/** The palette before and after `swaps`, as two strips in which each paint touches its successor. */
export function ConversionPreview({ paints, swaps }) {
  const { t } = useTranslation();
  const replacements = new Map(swaps.map(swap => [swap.paint.id, swap.replacement]));
  const coloredPaints = paints.filter(paint => paint.hex);
  if (coloredPaints.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="captionStrong" color="textMuted">
        {t('projects.convert.before')}
      </Text>
      <View style={styles.strips}>
        <ColorStrip paints={coloredPaints} height={40} />
        <ColorStrip
          paints={coloredPaints.map(paint => replacements.get(paint.id) ?? paint)}
          height={40}
        />
      </View>
      <Text variant="captionStrong" color="textMuted">
        {t('projects.convert.after')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  strips: { overflow: 'hidden', borderRadius: RADII.swatch },
});
