import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useStoreState } from '../../modules/app/useStores';
import { getOwnedQuantity } from '../../modules/inventory/inventorySelectors';

/** Shows "owned ×n". For a paint that is not owned it shows "to buy" if `isNeeded`, else nothing. */
export function OwnedBadge({ paintId, isNeeded }) {
  const { t } = useTranslation();
  const quantity = useStoreState('inventory', state => getOwnedQuantity(state, paintId));
  if (quantity === 0 && !isNeeded) return null;
  return (
    <Text variant="captionStrong" color={quantity > 0 ? 'success' : 'warning'}>
      {quantity > 0 ? t('common.owned', { quantity }) : t('common.toBuy')}
    </Text>
  );
}
