import { convertCustomRecordToPaint } from '../../src/modules/catalog/customPaint';

/** Adds records whose text is near its length limit, to show how layouts wrap and truncate. */
export function seedLongNames({ stores, catalog }) {
  const record = stores.catalogOverrides.getState().addCustomPaint({
    brandName: 'A Very Small Workshop of Hand-Ground Pigments',
    line: 'Limited Anniversary Collection',
    name: 'Abyssal Midnight Ultramarine with a Hint of Tarnished Violet, Second Batch',
    sku: 'WORKSHOP-2026-000148',
    paintType: 'opaque',
    hex: '#27458F',
  });
  const paint = convertCustomRecordToPaint(record, catalog.getBrands());
  stores.inventory.getState().setQuantity(paint, 99);
  stores.shopping.getState().addPaints([paint]);

  const { createProject, addEntries } = stores.projects.getState();
  const project = createProject({
    name: 'The Most Honourable Company of the Everlasting Winter Vigil',
    categoryId: stores.categories.getState().addCategory('Competition and display pieces').id,
    notes: 'Glaze the shadows, wait until they are dry, then glaze them again. '.repeat(25),
  });
  addEntries(project.id, [
    { paint, modelPart: 'Inner lining of the fur mantle', label: 'second highlight, very thinned' },
  ]);
}
