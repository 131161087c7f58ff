import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Text } from '../../components/Text';
import { useStores, useStoreState } from '../../modules/app/useStores';
import { countOwnedPaints, getOwnedQuantity } from '../../modules/inventory/inventorySelectors';

/** The owned count of `paints`, and "Select all", which adds one of each that is not owned. */
export function ChecklistActions({ paints }) {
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
    <>
      <Text variant="caption" color="textMuted">
        {t('inventory.ownedCount', { ownedCount, totalCount: paints.length })}
      </Text>
      <Chip
        label={t('inventory.checklist.selectAll')}
        isDisabled={ownedCount === paints.length}
        onPress={addUnownedPaints}
      />
    </>
  );
}
