import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStores } from '../../modules/app/useStores';

function haveSamePaints({ items }, { items: otherItems }) {
  return (
    items.length === otherItems.length &&
    items.every((item, index) => item.paintId === otherItems[index].paintId)
  );
}

/**
 * Returns `[snapshot, refreshSnapshot]`. The snapshot of the inventory state follows added and
 * removed items, but takes in new quantities only on focus or refresh. A stepper therefore never
 * re-renders the list, nor moves its own row out from under the finger.
 */
export function useInventorySnapshot() {
  const { inventory } = useStores();
  const [snapshot, setSnapshot] = useState(inventory.getState);
  const refreshSnapshot = useCallback(() => setSnapshot(inventory.getState()), [inventory]);

  useFocusEffect(refreshSnapshot);
  useEffect(
    () =>
      inventory.subscribe((state, previousState) => {
        if (!haveSamePaints(state, previousState)) setSnapshot(state);
      }),
    [inventory],
  );

  return [snapshot, refreshSnapshot];
}
