import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Checkmark } from '../../components/Checkmark';
import { PaintRow } from '../../components/PaintRow';
import { useServices } from '../../modules/app/useServices';
import { useStoreState } from '../../modules/app/useStores';
import { getOwnedQuantity } from '../../modules/inventory/inventorySelectors';
import { useItemRemoval } from '../shared/inventory/useItemRemoval';
import { OwnedBadge } from '../shared/OwnedBadge';

export const ChecklistRow = memo(function ChecklistRow({ paint }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isOwned = useStoreState('inventory', state => getOwnedQuantity(state, paint.id) > 0);
  const addPaint = useStoreState('inventory', state => state.addPaint);
  const removeItem = useItemRemoval();

  function toggleOwned() {
    haptics.triggerLightImpact();
    if (isOwned) removeItem(paint);
    else addPaint(paint);
  }

  return (
    <PaintRow
      paint={paint}
      subtitle={paint.sku}
      badge={<OwnedBadge paintId={paint.id} />}
      trailing={<Checkmark isChecked={isOwned} />}
      role="checkbox"
      aria-checked={isOwned}
      onPress={toggleOwned}
      onLongPress={() => navigation.navigate('PaintDetail', { paintId: paint.id })}
    />
  );
});
