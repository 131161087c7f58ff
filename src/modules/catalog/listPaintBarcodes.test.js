import { MEPHISTON_RED, VALLEJO_BLACK } from '../../../test/fixtures/paints';
import { listPaintBarcodes } from './listPaintBarcodes';

test("lists a paint's linked codes before its catalog codes, and no other paint's", () => {
  const barcodeLinks = [
    { barcode: '96385074', paintId: MEPHISTON_RED.id },
    { barcode: '4006381333931', paintId: VALLEJO_BLACK.id },
  ];

  expect(listPaintBarcodes(VALLEJO_BLACK, barcodeLinks)).toEqual([
    { barcode: '4006381333931', isLinked: true },
    { barcode: '8429551709507', isLinked: false },
  ]);
});
