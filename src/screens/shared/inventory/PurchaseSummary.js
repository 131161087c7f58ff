import sumBy from 'lodash/sumBy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { useIsNarrow } from '../../../components/theme/useIsNarrow';
import { useAnnouncement } from '../../../components/useAnnouncement';

const MAX_SWATCH_COUNT = 4;
const MIN_LABEL_WIDTH = 84;

/** The running count of `purchases` (at least one), the last paints and, with `onUndo`, Undo. */
export function PurchaseSummary({ purchases, onUndo }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const swatchCount = useIsNarrow() ? 1 : MAX_SWATCH_COUNT;
  const lastPaintName = purchases.at(-1).paint.name;
  const countText = t('inventory.addedCount', {
    count: sumBy(purchases, purchase => purchase.addition.addedQuantity),
  });
  useAnnouncement(onUndo && countText);

  return (
    <View style={styles.summary}>
      <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <Text variant="captionStrong">{countText}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {lastPaintName}
        </Text>
      </View>
      <View aria-hidden style={styles.swatches}>
        {purchases.slice(-swatchCount).map(({ paint }, index) => (
          <Swatch key={index} paint={paint} size={24} />
        ))}
      </View>
      {onUndo && (
        <Chip
          label={t('common.undo')}
          aria-label={t('inventory.undoAdd', { name: lastPaintName })}
          icon={Undo2}
          onPress={onUndo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  labels: { flexGrow: 1 },
  swatches: { flexDirection: 'row', gap: 3 },
});
