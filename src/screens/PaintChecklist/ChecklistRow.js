import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Checkmark } from '../../components/Checkmark';
import { PaintRow } from '../../components/PaintRow';
import { useStoreState } from '../../modules/app/useStores';
import { getOwnedQuantity } from '../../modules/inventory/inventorySelectors';
import { OwnedBadge } from '../shared/OwnedBadge';

export const ChecklistRow = memo(function ChecklistRow({ paint, onToggle }) {
  const navigation = useNavigation();
  const isOwned = useStoreState('inventory', state => getOwnedQuantity(state, paint.id) > 0);

  return (
    <PaintRow
      paint={paint}
      subtitle={paint.sku}
      badge={<OwnedBadge paintId={paint.id} />}
      trailing={<Checkmark isChecked={isOwned} />}
      role="checkbox"
      aria-checked={isOwned}
      onPress={() => onToggle(paint)}
      onLongPress={() => navigation.navigate('PaintDetail', { paintId: paint.id })}
    />
  );
});
