import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../utils/joinDetails';
import { PaintTags } from './PaintTags';
import { Swatch } from './Swatch';
import { SwatchRow } from './SwatchRow';
import { Text } from './Text';
import { SPACING } from './theme/scales';

/**
 * One paint in a list: its name, a secondary line and its tags. Other props go to the SwatchRow.
 *
 * @param subtitle Defaults to brand, line and SKU.
 * @param badge Inline content after the subtitle, such as an OwnedBadge.
 */
export function PaintRow({
  paint,
  sampleHex,
  subtitle = joinDetails(paint.brandName, paint.line, paint.sku),
  badge,
  isMuted,
  ...props
}) {
  return (
    <SwatchRow
      swatch={<Swatch paint={paint} sampleHex={sampleHex} width={sampleHex ? 60 : 48} />}
      {...props}
    >
      <Text variant={isMuted ? 'body' : 'bodyStrong'} color={isMuted ? 'textMuted' : 'text'}>
        {paint.name}
      </Text>
      <View style={styles.details}>
        <Text variant="caption" color="textMuted" style={styles.detail}>
          {subtitle}
        </Text>
        {badge}
        <PaintTags paint={paint} />
      </View>
    </SwatchRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  detail: { flexShrink: 1 },
});
