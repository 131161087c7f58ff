import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkmark } from '../../components/Checkmark';
import { IconButton } from '../../components/IconButton';
import { useOverlays } from '../../components/overlays/useOverlays';
import { PaintRow } from '../../components/PaintRow';
import { SPACING, TOUCH_TARGET_SIZE } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../modules/app/useServices';
import { useStores } from '../../modules/app/useStores';
import { purchasePaint, revertPurchase } from '../../modules/shopping/purchasePaint';
import { joinDetails } from '../../utils/joinDetails';
import { OwnedBadge } from '../shared/OwnedBadge';

export function ShoppingRow({ paint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const { haptics } = useServices();
  const stores = useStores();
  const { name } = paint;

  function markAsBought() {
    const purchase = purchasePaint(stores, paint);
    haptics.triggerLightImpact();
    showToast({
      message: t('inventory.addedToShelf', { name }),
      actionLabel: t('common.undo'),
      onAction: () => revertPurchase(stores, purchase),
    });
  }

  function removeFromList() {
    stores.shopping.getState().removePaint(paint.id);
    showToast({
      message: t('inventory.removed', { name }),
      actionLabel: t('common.undo'),
      onAction: () => stores.shopping.getState().addPaints([paint]),
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={false}
        aria-label={t('inventory.shopping.bought', { name })}
        onPress={markAsBought}
        style={styles.checkbox}
      >
        <Checkmark />
      </Touchable>
      <PaintRow
        paint={paint}
        subtitle={joinDetails(paint.line, paint.sku)}
        badge={<OwnedBadge paintId={paint.id} />}
        onPress={() => navigation.navigate('PaintDetail', { paintId: paint.id })}
        action={
          <IconButton
            label={t('inventory.shopping.remove', { name })}
            icon={X}
            variant="subtle"
            onPress={removeFromList}
          />
        }
        style={styles.paint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  checkbox: { minWidth: TOUCH_TARGET_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  paint: { flex: 1 },
});
