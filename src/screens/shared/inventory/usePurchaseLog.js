import { useState } from 'react';
import { useServices } from '../../../modules/app/useServices';
import { useStores } from '../../../modules/app/useStores';
import { purchasePaint, revertPurchase } from '../../../modules/shopping/purchasePaint';

/** Adds paints to the inventory and keeps the adds made on this screen, so that they can be undone. */
export function usePurchaseLog() {
  const stores = useStores();
  const { haptics } = useServices();
  const [purchases, setPurchases] = useState([]);

  function addPaint(paint, quantity) {
    const purchase = purchasePaint(stores, paint, quantity);
    setPurchases(earlierPurchases => [...earlierPurchases, purchase]);
    haptics.triggerLightImpact();
  }

  /** Reverts the latest add of `paint`. */
  function undoPurchase(paint) {
    const purchase = purchases.findLast(candidate => candidate.paint.id === paint.id);
    revertPurchase(stores, purchase);
    setPurchases(purchases.filter(candidate => candidate !== purchase));
  }

  return { purchases, addPaint, undoPurchase };
}
