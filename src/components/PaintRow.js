import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../utils/joinDetails';
import { PaintTags } from './PaintTags';
import { Swatch } from './Swatch';
import { Text } from './Text';
import { SPACING } from './theme/scales';
import { Touchable } from './Touchable';

/**
 * One paint in a list: swatch, name, a secondary line and the paint's tags.
 *
 * @param subtitle Defaults to brand, line and SKU.
 * @param badge Inline content after the subtitle, such as an OwnedBadge.
 * @param trailing Content at the end of the pressable area.
 * @param action A control beside the pressable area, such as a Stepper or an IconButton.
 */
export function PaintRow({
  paint,
  sampleHex,
  subtitle = joinDetails(paint.brandName, paint.line, paint.sku),
  badge,
  trailing,
  action,
  isMuted,
  style,
  ...props
}) {
  const content = (
    <>
      <Swatch paint={paint} sampleHex={sampleHex} width={sampleHex ? 60 : 48} />
      <View style={styles.labels}>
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
      </View>
      {trailing}
    </>
  );
  const mainStyle = [styles.main, action && styles.mainBeforeAction];

  return (
    <View style={[styles.row, style]}>
      {props.onPress ? (
        <Touchable feedback="highlight" style={mainStyle} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  mainBeforeAction: { paddingRight: SPACING.xs },
  labels: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  detail: { flexShrink: 1 },
});
