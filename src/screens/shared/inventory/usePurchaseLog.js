import { useState } from 'react';
import { useServices } from '../../../modules/app/useServices';
import { useStores } from '../../../modules/app/useStores';
import { purchasePaint, revertPurchase } from '../../../modules/shopping/purchasePaint';

/** Adds paints to the inventory and keeps the adds made on this screen, to undo them last first. */
export function usePurchaseLog() {
  const stores = useStores();
  const { haptics } = useServices();
  const [purchases, setPurchases] = useState([]);

  function addPaint(paint, quantity) {
    const purchase = purchasePaint(stores, paint, quantity);
    setPurchases(earlierPurchases => [...earlierPurchases, purchase]);
    haptics.triggerLightImpact();
  }

  function undoLastPurchase() {
    revertPurchase(stores, purchases.at(-1));
    setPurchases(purchases.slice(0, -1));
  }

  return { purchases, addPaint, undoLastPurchase };
}
