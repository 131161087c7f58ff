import { convertCustomRecordToPaint } from '../catalog/customPaint';

/** Creates a custom paint, links `barcode` to it if given, and adds one pot if `isOwned`. */
export function createCustomPaint(
  { catalogOverrides, inventory },
  fields,
  { brands, barcode, isOwned },
) {
  const record = catalogOverrides.getState().addCustomPaint(fields);
  if (barcode) {
    catalogOverrides.getState().linkBarcode(barcode, record.id);
  }
  if (isOwned) {
    inventory.getState().addPaint(convertCustomRecordToPaint(record, brands));
  }
}

/** Deletes a custom paint with its inventory and shopping items. Projects keep its last state. */
export function deleteCustomPaint({ catalogOverrides, inventory, projects, shopping }, paint) {
  projects.getState().refreshPaintSnapshots(paint);
  inventory.getState().removeItem(paint.id);
  shopping.getState().removePaint(paint.id);
  catalogOverrides.getState().removeCustomPaint(paint.id);
}
