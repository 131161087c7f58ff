import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { KHORNE_RED, MEPHISTON_RED, WHITE_SCAR } from '../../../test/fixtures/paints';
import { createEntries } from '../../../test/fixtures/projects';
import { createCatalog } from '../catalog/createCatalog';
import { createInventoryStore } from '../inventory/createInventoryStore';
import { getPalettePaints, getUnownedPaints } from './palettePaints';

const catalog = createCatalog(sampleCatalogData);

test('getPalettePaints lists each paint once, including those of mixtures', () => {
  const components = [
    { paint: MEPHISTON_RED, partCount: 2 },
    { paint: WHITE_SCAR, partCount: 1 },
  ];
  const entries = createEntries([{}, { mixture: { components, rgb: MEPHISTON_RED.rgb } }]);

  expect(getPalettePaints(catalog, entries)).toEqual([MEPHISTON_RED, WHITE_SCAR]);
});

test('getUnownedPaints includes a paint whose quantity is 0', () => {
  const inventory = createInventoryStore();
  inventory.getState().setQuantity(MEPHISTON_RED, 0);
  inventory.getState().setQuantity(KHORNE_RED, 1);
  const entries = createEntries([MEPHISTON_RED, KHORNE_RED, WHITE_SCAR].map(paint => ({ paint })));

  expect(getUnownedPaints(catalog, entries, inventory.getState())).toEqual([
    MEPHISTON_RED,
    WHITE_SCAR,
  ]);
});
