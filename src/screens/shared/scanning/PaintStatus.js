import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { useStoreState } from '../../../modules/app/useStores';
import { getOwnedQuantity } from '../../../modules/inventory/inventorySelectors';
import { isOnShoppingList } from '../../../modules/shopping/shoppingSelectors';
import { joinDetails } from '../../../utils/joinDetails';
import { OwnedBadge } from '../OwnedBadge';

/** Identifies a scanned paint and says whether it is owned and on the shopping list. */
export function PaintStatus({ paint }) {
  const { t } = useTranslation();
  const isOwned = useStoreState('inventory', state => getOwnedQuantity(state, paint.id) > 0);
  const isListed = useStoreState('shopping', state => isOnShoppingList(state, paint.id));

  return (
    <>
      <Text variant="caption" color="textMuted">
        {joinDetails(paint.brandName, paint.line, paint.sku)}
      </Text>
      {isOwned ? (
        <OwnedBadge paintId={paint.id} />
      ) : (
        <Text variant="captionStrong" color="textMuted">
          {t('scanning.confirmation.notOwned')}
        </Text>
      )}
      {isListed && (
        <Text variant="captionStrong" color="warning">
          {t('scanning.confirmation.onShoppingList')}
        </Text>
      )}
    </>
  );
}
