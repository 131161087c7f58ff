import { useTranslation } from 'react-i18next';
import { useStoreState } from '../../../modules/app/useStores';
import { countOwnedPaints } from '../../../modules/inventory/inventorySelectors';

/** The text "12 of 57 owned" for `paints`. It belongs inside a Text. */
export function OwnedCount({ paints }) {
  const { t } = useTranslation();
  const ownedCount = useStoreState('inventory', state => countOwnedPaints(state, paints));
  return t('inventory.ownedCount', { ownedCount, totalCount: paints.length });
}
