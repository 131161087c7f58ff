import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaintTags } from '../../../components/PaintTags';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { Touchable } from '../../../components/Touchable';
import { getCloseness } from '../../../modules/matching/getCloseness';
import { getColorDirection } from '../../../modules/matching/getColorDirection';
import { formatDeltaE } from '../../../utils/color/formatDeltaE';
import { joinDetails } from '../../../utils/joinDetails';
import { OwnedBadge } from '../OwnedBadge';
import { useIsNarrow } from './useIsNarrow';

function Line({ trailing, children }) {
  return (
    <View style={styles.line}>
      <View style={styles.lineStart}>{children}</View>
      {trailing}
    </View>
  );
}

function Detail({ text }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="textMuted" style={styles.text}>
      {text}
    </Text>
  );
}

/**
 * A paint compared with `color` (`{hex, lab}`), which is the left part of its swatch.
 *
 * @param action A control beside the pressable area, such as an IconButton.
 */
export function MatchRow({ paint, deltaE, color, action, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const direction = getColorDirection(color.lab, paint.lab);

  const nameText = (
    <Text variant="bodyStrong" style={styles.text}>
      {paint.name}
    </Text>
  );
  const deltaEText = (
    <Text variant="caption" color="textMuted">
      {t('results.deltaE')} <Text variant="bodyStrong">{formatDeltaE(deltaE)}</Text>
    </Text>
  );
  const closenessText = (
    <Text variant="captionMedium">{t(`results.closeness.${getCloseness(deltaE)}`)}</Text>
  );
  const directionText = <Detail text={direction && t(`results.directions.${direction}`)} />;
  const brandText = <Detail text={joinDetails(paint.brandName, paint.line)} />;
  const skuAndTags = (
    <>
      <Detail text={paint.sku} />
      <OwnedBadge paintId={paint.id} />
      <PaintTags paint={paint} />
    </>
  );

  return (
    <View style={styles.row}>
      <Touchable
        feedback="highlight"
        onPress={onPress}
        style={[styles.main, !action && styles.mainWithoutAction]}
      >
        <Swatch paint={paint} sampleHex={color.hex} size={52} width={isNarrow ? 52 : 64} />
        {isNarrow ? (
          <View style={styles.lines}>
            <Line>{nameText}</Line>
            <Line>
              {brandText}
              {skuAndTags}
            </Line>
            <Line>
              {deltaEText}
              {closenessText}
              {directionText}
            </Line>
          </View>
        ) : (
          <View style={styles.lines}>
            <Line trailing={deltaEText}>{nameText}</Line>
            <Line trailing={closenessText}>{brandText}</Line>
            <Line trailing={directionText}>{skuAndTags}</Line>
          </View>
        )}
      </Touchable>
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
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  mainWithoutAction: { paddingRight: SPACING.lg },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  lineStart: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
