import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStores, useStoreState } from '../../modules/app/useStores';
import { countOwnedPaints, getOwnedQuantity } from '../../modules/inventory/inventorySelectors';

/** Adds one of each of `paints` that is not owned, with Undo. */
export function SelectAllChip({ paints }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { inventory } = useStores();
  const ownedCount = useStoreState('inventory', state => countOwnedPaints(state, paints));

  function addUnownedPaints() {
    const state = inventory.getState();
    const additions = state.addPaints(
      paints.filter(paint => getOwnedQuantity(state, paint.id) === 0),
    );
    showToast({
      message: t('inventory.addedCount', { count: additions.length }),
      actionLabel: t('common.undo'),
      onAction: () => state.revertAdditions(additions),
    });
  }

  return (
    <Chip
      label={t('inventory.checklist.selectAll')}
      isDisabled={ownedCount === paints.length}
      onPress={addUnownedPaints}
    />
  );
}
