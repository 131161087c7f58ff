import { createTestStores } from '../../../test/createTestStores';
import { importText } from '../../../test/fixtures/importText';
import { KHORNE_RED, NULN_OIL } from '../../../test/fixtures/paints';
import { getInventoryItem } from '../inventory/inventorySelectors';

const HEADER = 'Brand,Name,Count,Note\n';
const UNKNOWN_ROW = 'Garage Mix,Swamp Sludge,2,\n';

async function createStockedContext() {
  const context = await createTestStores();
  const inventory = context.stores.inventory.getState();
  inventory.addPaint(NULN_OIL);
  inventory.addPaint(KHORNE_RED, 5);
  inventory.setNote(KHORNE_RED, 'old pot');
  await context.stores.persistence.flush();
  return context;
}

function getItem({ stores }, paint) {
  return getInventoryItem(stores.inventory.getState(), paint.id);
}

test.each([
  ['set', { quantity: 2, note: 'new pot' }],
  ['add', { quantity: 7, note: 'old pot\nnew pot' }],
])('mode "%s" combines a row with an owned paint', async (mode, expectedItem) => {
  const context = await createStockedContext();

  await importText(context, `${HEADER}Citadel,Khorne Red,2,new pot`, { mode });

  expect(getItem(context, KHORNE_RED)).toMatchObject(expectedItem);
});

test('a row without a note keeps the stored note', async () => {
  const context = await createStockedContext();

  await importText(context, `${HEADER}Citadel,Khorne Red,0,`);

  expect(getItem(context, KHORNE_RED)).toMatchObject({ quantity: 0, note: 'old pot' });
});

test('a paint that the list does not name is untouched', async () => {
  const context = await createStockedContext();
  const item = getItem(context, NULN_OIL);

  await importText(context, `${HEADER}Citadel,Khorne Red,2,`);

  expect(getItem(context, NULN_OIL)).toBe(item);
});

test('rows of one paint are summed, and a total above 99 is capped and reported', async () => {
  const context = await createTestStores();

  const { report } = await importText(context, HEADER + 'Citadel,Khorne Red,60,\n'.repeat(2));

  expect(getItem(context, KHORNE_RED).quantity).toBe(99);
  expect(report.cappedPaints).toEqual([KHORNE_RED]);
});

test('a note above the length limit is reported', async () => {
  const context = await createTestStores();

  const { report } = await importText(context, `${HEADER}Citadel,Khorne Red,1,${'a'.repeat(201)}`);

  expect(report.shortenedNotePaints).toEqual([KHORNE_RED]);
});

test('the report counts new, updated and unchanged paints and skipped rows', async () => {
  const context = await createStockedContext();
  const rows = `Citadel,Khorne Red,2,\nCitadel,Nuln Oil,1,\nPro Acryl,Coal Black,1,\n${UNKNOWN_ROW}`;

  const { report } = await importText(context, HEADER + rows);

  expect(report).toMatchObject({
    addedCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    skippedCount: 1,
  });
});

test('importing a list twice changes nothing, also for a row kept as a custom paint', async () => {
  const context = await createTestStores();
  const text = `${HEADER}Citadel,Khorne Red,2,dry\n${UNKNOWN_ROW},Brandless Brew,1,`;
  await importText(context, text, { keepsUndecided: true });
  const documents = context.stores.persistence.exportDocuments();

  await importText(context, text, { keepsUndecided: true });

  expect(documents.catalogOverrides.data.customPaints).toHaveLength(2);
  expect(context.stores.persistence.exportDocuments()).toEqual(documents);
});

test('items and custom paints are stored in one write', async () => {
  const context = await createStockedContext();
  const setMany = jest.spyOn(context.services.keyValueStorage, 'setMany');

  await importText(context, HEADER + UNKNOWN_ROW, { keepsUndecided: true });
  await context.stores.persistence.flush();

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['inventory', 'catalogOverrides'],
  ]);
});

test('undo stores the previous data again', async () => {
  const context = await createStockedContext();
  const documents = context.stores.persistence.exportDocuments();
  const text = `${HEADER}Citadel,Khorne Red,2,new pot\n${UNKNOWN_ROW}`;
  const { undoImport } = await importText(context, text, { keepsUndecided: true });

  await undoImport();

  const { stores } = await createTestStores(context.services);
  expect(stores.persistence.exportDocuments()).toEqual(documents);
});

test('a failed write changes nothing', async () => {
  const context = await createStockedContext();
  const documents = context.stores.persistence.exportDocuments();
  context.services.controls.setDeviceState({ isDiskFull: true });

  await expect(importText(context, `${HEADER}Citadel,Khorne Red,2,`)).rejects.toMatchObject({
    code: 'storageWriteFailed',
  });

  expect(context.stores.persistence.exportDocuments()).toEqual(documents);
});
