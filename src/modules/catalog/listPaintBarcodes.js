/** Returns `[{barcode, isLinked}]`: the codes that the painter linked to `paint`, then its own. */
export function listPaintBarcodes(paint, barcodeLinks) {
  return [
    ...barcodeLinks
      .filter(link => link.paintId === paint.id)
      .map(({ barcode }) => ({ barcode, isLinked: true })),
    ...paint.barcodes.map(barcode => ({ barcode, isLinked: false })),
  ];
}
