import fs from 'node:fs';
import { expect, test } from './support/fixtures';
import {
  backUp,
  chooseBackup,
  chooseList,
  createTextFile,
  openImport,
  openSettingsRow,
} from './support/transfer';

async function clearData(app) {
  await app.page.evaluate(() => window.preview.clearData());
  await app.open();
}

function exportInventory(app) {
  return app.saveDocument(() => openSettingsRow(app, 'settings.exportInventory'));
}

test('a Spanish Excel file is imported and survives a relaunch', async ({ app, page }) => {
  await app.open();
  await openImport(app);
  await chooseList(app, 'spanish-excel.csv');
  await app.tap('Import 6 paints');
  await expect(page.getByRole('heading', { name: '6 paints imported' })).toBeVisible();

  await app.relaunch();
  await app.openTab('inventory');

  await expect(page.getByText('Khorne Red')).toBeVisible();
  await expect(page.getByText('añadir más')).toBeVisible();
});

test('a pasted list is reviewed by touch', async ({ app, page }) => {
  await app.open();
  await openImport(app);
  await page.getByRole('textbox').fill('2x Vallejo Black\nSwamp Sludge');
  await app.tap('Find these paints');

  await app.tap(page.getByRole('radio', { name: /70\.950/ }));
  await app.tap('Not found · 1');
  await app.tap('Keep Swamp Sludge as a custom paint');
  await app.tap('Import 2 paints');
  await app.tap('See your shelf');

  await expect(page.getByText('Model Color · 70.950')).toBeVisible();
  await expect(page.getByText('Swamp Sludge')).toBeVisible();
});

test('the review of 5,000 rows renders only the visible ones', async ({ app, page }) => {
  await app.open();
  await openImport(app);

  await chooseList(app, createTextFile('paints.txt', 'Nuln Oil\n'.repeat(5000)));

  await expect(page.getByRole('button', { name: /Nuln Oil/ }).first()).toBeVisible();
  expect(await page.getByRole('button', { name: /Nuln Oil/ }).count()).toBeLessThan(50);
});

test('an export imported into a cleared app exports the same file', async ({ app }) => {
  await app.open({ demo: 'longNames' });
  const firstExport = await exportInventory(app);
  await clearData(app);

  await openImport(app);
  await chooseList(app, firstExport.path);
  await app.tap(/^Import \d+ paints$/);
  await app.tap('See your shelf');
  const secondExport = await exportInventory(app);

  expect(fs.readFileSync(secondExport.path, 'utf8')).toBe(
    fs.readFileSync(firstExport.path, 'utf8'),
  );
});

test('back up, clear and restore brings back a project with its photo', async ({ app, page }) => {
  await app.open({ demo: 'standard' });
  const backupPath = await backUp(app);
  await clearData(app);
  await expect(page.getByText('No active projects')).toBeVisible();

  await chooseBackup(app, backupPath);
  await app.tap('Restore this backup');
  await expect(page.getByRole('heading', { name: 'Everything is back' })).toBeVisible();
  await app.relaunch();

  const photo = app.getControl(/Order of the Chevron/).locator('img');
  await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
});
