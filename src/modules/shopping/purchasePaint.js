import { isOnShoppingList } from './shoppingSelectors';

/** Adds `paint` to the inventory and takes it off the shopping list. Returns the purchase. */
export function purchasePaint({ inventory, shopping }, paint, quantity = 1) {
  const wasOnShoppingList = isOnShoppingList(shopping.getState(), paint.id);
  const addition = inventory.getState().addPaint(paint, quantity);
  if (wasOnShoppingList) {
    shopping.getState().removePaint(paint.id);
  }
  return { paint, addition, wasOnShoppingList };
}

export function revertPurchase({ inventory, shopping }, { paint, addition, wasOnShoppingList }) {
  inventory.getState().revertAdditions([addition]);
  if (wasOnShoppingList) {
    shopping.getState().addPaints([paint]);
  }
}
