/** Deletes a custom paint with its inventory and shopping items. Projects keep their snapshot. */
export function deleteCustomPaint({ catalogOverrides, inventory, shopping }, paintId) {
  inventory.getState().removeItem(paintId);
  shopping.getState().removePaint(paintId);
  catalogOverrides.getState().removeCustomPaint(paintId);
}
