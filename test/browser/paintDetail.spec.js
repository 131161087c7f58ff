import { expect, test } from './support/fixtures';
import { choosePaintAction, getMatchRows, matchHex, openPaint } from './support/paintSteps';
import { tapPhoto, waitForPhoto } from './support/pickerSteps';

test.beforeEach(async ({ app }) => {
  await app.open();
  await openPaint(app, 'Mephiston Red');
});

test('one tap lists the Vallejo equivalents', async ({ app }) => {
  await app.tap('Vallejo');

  await expect(getMatchRows(app)).toHaveText(Array(10).fill(/Vallejo · /));
});

test("Back from an equivalent's detail keeps the first paint's filter", async ({ app, page }) => {
  await app.tap('Vallejo');
  await app.tap(getMatchRows(app).first());
  await expect(page.getByRole('heading', { name: 'Mephiston Red' })).toBeHidden();

  await app.tap('Back');

  await expect(page.getByRole('heading', { name: 'Mephiston Red' })).toBeVisible();
  await expect(app.getControl('Vallejo')).toBeChecked();
});

test('the quantity and the note survive a relaunch', async ({ app, page }) => {
  await app.tap('Increase quantity of Mephiston Red');
  await app.tap('Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Nearly dry');
  await app.tap('Done');
  await app.waitUntilIdle();

  await app.relaunch();
  await openPaint(app, 'Mephiston Red');

  await expect(app.getControl('Decrease quantity of Mephiston Red')).toBeEnabled();
  await expect(app.getControl(/Nearly dry/)).toBeVisible();
});

test('matching uses a color corrected from a photo', async ({ app }) => {
  await choosePaintAction(app, 'results.correction.sample');
  await app.tap('Gallery');
  await app.pickGalleryFile('pure-red.png');
  await waitForPhoto(app);
  await tapPhoto(app, { x: 0.5, y: 0.5 });
  await app.tap('Use this colour');
  await app.waitUntilIdle();

  await app.relaunch();
  await matchHex(app, '#FF0000');

  await expect(getMatchRows(app).first()).toHaveText(/Mephiston Red.*0\.00.*Your colour/);
});
