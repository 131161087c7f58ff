import { VALLEJO_BLACK } from '../fixtures/paints';
import { expect, test } from './support/fixtures';
import { getMatchRows } from './support/paintSteps';
import { KNIGHT_POINTS, openPhoto, tapPhoto } from './support/pickerSteps';

test('Acceptance check 9: Offline, a match, a search and a barcode lookup make no request', async ({
  app,
  page,
  context,
}) => {
  await app.open({ demo: 'standard' });
  // The preview's own files have loaded. From here, a request to any origin counts.
  await context.setOffline(true);
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await openPhoto(app);
  await tapPhoto(app, KNIGHT_POINTS.armour);
  await expect(getMatchRows(app)).toHaveCount(20);

  await app.openTab('inventory');
  await page.getByRole('searchbox').fill('nuln');
  await expect(app.getControl('Increase quantity of Nuln Oil')).toBeVisible();

  await app.tap('Scan barcode');
  await page.getByText(app.t('scanning.barcode.hint')).waitFor();
  await app.feedBarcode(VALLEJO_BLACK.barcodes[0]);
  await expect(page.getByRole('heading', { name: 'Black', exact: true })).toBeVisible();

  expect(requestedUrls.filter(url => !url.startsWith('blob:'))).toEqual([]);
});
