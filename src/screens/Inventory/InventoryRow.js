import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PaintRow } from '../../components/PaintRow';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { MAX_REGULAR_FONT_SCALE } from '../../components/theme/useIsNarrow';
import { useStoreState } from '../../modules/app/useStores';
import { MAX_QUANTITY } from '../../modules/inventory/inventoryItem';
import { getInventoryItem } from '../../modules/inventory/inventorySelectors';
import { joinDetails } from '../../utils/joinDetails';
import { useItemRemoval } from '../shared/inventory/useItemRemoval';
import { SwipeToDelete } from './SwipeToDelete';
import { useItemActions } from './useItemActions';
import { useQuantityChange } from './useQuantityChange';

function NotePreview({ note }) {
  return (
    <View style={styles.note}>
      <Icon icon={StickyNote} size={13} color="textMuted" />
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.noteText}>
        {note}
      </Text>
    </View>
  );
}

/** Subscribes to its own item, so a stepper tap re-renders this row only. */
export const InventoryRow = memo(function InventoryRow({ paint, showsBrand }) {
  const { t } = useTranslation();
  const item = useStoreState('inventory', state => getInventoryItem(state, paint.id));
  const changeQuantity = useQuantityChange(paint);
  const itemActions = useItemActions(paint);
  const removeItem = useItemRemoval();
  // With large text, a stepper beside the name would break its words.
  const isStacked = useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
  if (!item) return null;

  const stepper = (
    <Stepper
      label={t('inventory.quantityOf', { name: paint.name })}
      value={item.quantity}
      max={MAX_QUANTITY}
      onChange={changeQuantity}
    />
  );

  return (
    <SwipeToDelete onDelete={() => removeItem(paint)}>
      <PaintRow
        paint={paint}
        subtitle={joinDetails(showsBrand && paint.brandName, paint.line, paint.sku)}
        badge={item.note !== '' && <NotePreview note={item.note} />}
        isMuted={item.quantity === 0}
        action={!isStacked && stepper}
        style={styles.row}
        {...itemActions}
      />
      {isStacked && <View style={styles.stackedStepper}>{stepper}</View>}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md },
  stackedStepper: { alignSelf: 'flex-end', marginRight: SPACING.md, marginBottom: SPACING.sm },
  note: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  noteText: { flex: 1 },
});
