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
import { useStores, useStoreState } from '../../modules/app/useStores';
import { isOnShoppingList } from '../../modules/shopping/shoppingSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { OwnedBadge } from '../shared/OwnedBadge';

export function ShoppingRow({ paint, purchaseLog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const { shopping } = useStores();
  const isBought = useStoreState('shopping', state => !isOnShoppingList(state, paint.id));
  const { name } = paint;

  function toggleBought() {
    if (isBought) purchaseLog.undoPurchase(paint);
    else purchaseLog.addPaint(paint);
  }

  function removeFromList() {
    shopping.getState().removePaint(paint.id);
    showToast({
      message: t('inventory.removed', { name }),
      actionLabel: t('common.undo'),
      onAction: () => shopping.getState().addPaints([paint]),
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isBought}
        aria-label={t('inventory.shopping.bought', { name })}
        onPress={toggleBought}
        style={styles.checkbox}
      >
        <Checkmark isChecked={isBought} />
      </Touchable>
      <PaintRow
        paint={paint}
        subtitle={joinDetails(paint.line, paint.sku)}
        isMuted={isBought}
        badge={<OwnedBadge paintId={paint.id} />}
        onPress={() => navigation.navigate('PaintDetail', { paintId: paint.id })}
        action={
          <IconButton
            label={t('inventory.shopping.remove', { name })}
            icon={X}
            variant="subtle"
            isDisabled={isBought}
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
