import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { barcodeLinkSchema, colorOverrideSchema } from './catalogOverridesDocument';
import { createCustomRecord, customRecordSchema } from './customPaint';
import { normalizeBarcode } from './normalizeBarcode';

function omitPaint(records, paintId) {
  return records.filter(record => record.paintId !== paintId);
}

function omitBarcode(links, barcode) {
  return links.filter(link => normalizeBarcode(link.barcode) !== normalizeBarcode(barcode));
}

/** A painter's changes to the catalog. An action with invalid input throws and changes nothing. */
export function createCatalogOverridesStore() {
  return createStore((set, get) => ({
    customPaints: [],
    colorOverrides: [],
    barcodeLinks: [],

    addCustomPaint(fields) {
      return get().addCustomPaints([fields])[0];
    },

    addCustomPaints(fieldsList) {
      const records = fieldsList.map(createCustomRecord);
      set({ customPaints: [...get().customPaints, ...records] });
      return records;
    },

    updateCustomPaint(id, fields) {
      set({
        customPaints: get().customPaints.map(record =>
          record.id === id ? v.parse(customRecordSchema, { ...record, ...fields, id }) : record,
        ),
      });
    },

    removeCustomPaint(id) {
      set(({ customPaints, colorOverrides, barcodeLinks }) => ({
        customPaints: customPaints.filter(record => record.id !== id),
        colorOverrides: omitPaint(colorOverrides, id),
        barcodeLinks: omitPaint(barcodeLinks, id),
      }));
    },

    setColorOverride(paintId, hex) {
      const override = v.parse(colorOverrideSchema, { paintId, hex });
      set({ colorOverrides: [...omitPaint(get().colorOverrides, paintId), override] });
    },

    resetColorOverride(paintId) {
      set({ colorOverrides: omitPaint(get().colorOverrides, paintId) });
    },

    linkBarcode(barcode, paintId) {
      const link = v.parse(barcodeLinkSchema, { barcode, paintId });
      set({ barcodeLinks: [...omitBarcode(get().barcodeLinks, barcode), link] });
    },

    unlinkBarcode(barcode) {
      set({ barcodeLinks: omitBarcode(get().barcodeLinks, barcode) });
    },
  }));
}
