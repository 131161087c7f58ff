import { sampleCatalogData } from '../../dev/sampleCatalog/sampleCatalogData';
import { sortPaints } from '../../src/modules/inventory/sortPaints';
import { OUT_OF_VIEW_TIMEOUT_MS } from '../../src/modules/scanning/createRepeatScanFilter';
import { getPoint } from './support/createTouchscreen';
import { expect, test } from './support/fixtures';

const BLACK_BARCODE = '8429551709507';
const POT_COUNT = 50;
const BARCODE_PAINTS = sampleCatalogData.paints.filter(paint => paint.barcodes.length > 0);

async function openInventory(app, options) {
  await app.open(options);
  await app.openTab('inventory');
}

async function openBarcodeScanner(app) {
  await app.tap('Scan barcode');
  await expect(app.getControl('Type the code')).toBeVisible();
}

/** Returns a function that gives the number of touches on the page since this call. */
async function startCountingTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('touchstart', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

/** Opens the checklist of a Citadel line and checks its first `paintCount` paints by name. */
async function checkPaints(app, line, paintCount) {
  const paints = sampleCatalogData.paints.filter(
    paint => paint.brandId === 'citadel' && paint.line === line,
  );
  await app.tap(new RegExp(`^${line} 0 of`));
  for (const { name } of sortPaints(paints, 'name').slice(0, paintCount)) {
    await app.page.getByRole('checkbox', { name: `Swatch of ${name}` }).tap();
  }
}

async function swipeRow(app, paintName, distance) {
  await app.waitUntilIdle();
  const start = await getPoint(app.page.getByText(paintName), { x: 0.95, y: 0.5 });
  await app.touch.drag(start, { x: start.x - distance, y: start.y });
}

test('Acceptance check 1: Empty state shows its title and the three add buttons', async ({
  app,
  page,
}) => {
  await openInventory(app);

  await expect(page.getByRole('heading', { name: 'Your shelf is empty' })).toBeVisible();
  for (const name of ['Add paint', 'Scan barcode', 'Scan label']) {
    await expect(app.getControl(name)).toBeVisible();
  }
});

test('Acceptance check 5: Barcode found and added twice gives one item of quantity 2', async ({
  app,
  page,
}) => {
  await openInventory(app);
  await openBarcodeScanner(app);

  await app.feedBarcode(BLACK_BARCODE);
  await expect(page.getByRole('heading', { name: 'Black' })).toBeVisible();
  await app.tap('Add and scan next');
  await page.waitForTimeout(OUT_OF_VIEW_TIMEOUT_MS);
  await app.feedBarcode(BLACK_BARCODE);
  await app.tap('Add and scan next');
  await app.relaunch();
  await app.openTab('inventory');

  await expect(page.getByText('1 paint', { exact: true })).toBeVisible();
  await expect(app.getControl('Increase quantity of Black').locator('..')).toHaveText('2');
});

test('Acceptance check 6: Barcode not found shows the message and a search option', async ({
  app,
  page,
}) => {
  await openInventory(app);
  await openBarcodeScanner(app);

  await app.feedBarcode('4006381333931');

  await expect(
    page.getByText("This code isn't in the catalog. Search by name instead?"),
  ).toBeVisible();
  await app.tap('Search by name');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('50 pots entered by checklist take one tap each, plus four to reach two lines', async ({
  app,
  page,
}) => {
  await openInventory(app);
  const getTapCount = await startCountingTaps(page);

  await app.tap('Add paint');
  await checkPaints(app, 'Base', 20);
  await app.tap('Back');
  await checkPaints(app, 'Layer', 30);
  const tapCount = await getTapCount();
  await app.relaunch();
  await app.openTab('inventory');

  await expect(page.getByText('50 paints')).toBeVisible();
  expect(tapCount).toBe(POT_COUNT + 4);
});

test('50 pots entered by barcode take one tap each, plus one to open the scanner', async ({
  app,
  page,
}) => {
  await openInventory(app);
  const getTapCount = await startCountingTaps(page);

  await openBarcodeScanner(app);
  for (const paint of BARCODE_PAINTS.slice(0, POT_COUNT)) {
    await app.feedBarcode(paint.barcodes[0]);
    await app.tap('Add and scan next');
  }

  await expect(page.getByText('50 added')).toBeVisible();
  expect(await getTapCount()).toBe(POT_COUNT + 1);
});

test('after an add from search, typing replaces the query', async ({ app, page }) => {
  await openInventory(app);
  await app.tap('Add paint');
  await page.getByRole('searchbox').fill('khorne');
  await app.tap('Add Khorne Red');

  await page.getByRole('searchbox').tap();
  await app.waitUntilIdle();
  await page.keyboard.type('nuln');

  await expect(page.getByRole('searchbox')).toHaveValue('nuln');
});

test('fast typing that shortens and lengthens the results keeps the screen', async ({
  app,
  page,
}) => {
  await openInventory(app);
  await app.tap('Add paint');
  await page.getByRole('searchbox').fill('khorne');
  await expect(app.getControl('Add Khorne Red')).toBeVisible();

  await page.getByRole('searchbox').selectText();
  await page.keyboard.type('nuln');

  await expect(app.getControl('Add Nuln Oil')).toBeVisible();
});

test('a swipe deletes an item, and Undo restores it with its quantity', async ({ app, page }) => {
  await openInventory(app, { demo: 'standard' });
  const stepper = app.getControl('Increase quantity of Abaddon Black').locator('..');
  const quantityText = await stepper.textContent();

  await swipeRow(app, 'Abaddon Black', 180);
  await expect(page.getByText('Abaddon Black removed')).toBeVisible();
  await expect(stepper).toBeHidden();
  await app.tap('Undo');

  await expect(stepper).toHaveText(quantityText);
  await expect(stepper).toBeInViewport({ ratio: 1 });
});

test('a swipe deletes on release, and the row that replaces it takes taps', async ({
  app,
  page,
}) => {
  await openInventory(app, { demo: 'standard' });

  await swipeRow(app, 'Abaddon Black', 180);
  await app.tap('Increase quantity of Administratum Grey');

  await expect(page.getByText('Abaddon Black removed')).toBeVisible();
  await expect(app.getControl('Increase quantity of Administratum Grey').locator('..')).toHaveText(
    '2',
  );
});

test('a short swipe neither deletes nor opens the item', async ({ app }) => {
  await openInventory(app, { demo: 'standard' });

  await swipeRow(app, 'Abaddon Black', 40);
  await app.waitUntilIdle();

  await expect(app.getControl('Increase quantity of Abaddon Black')).toBeVisible();
});

test('a custom paint is found by the catalog search', async ({ app, page }) => {
  await openInventory(app);
  await app.tap('Add paint');
  await page.getByRole('searchbox').fill('verdigris mix');
  await app.tap('New custom paint');
  await page.getByRole('textbox', { name: 'Name' }).fill('Verdigris Mix');
  await app.tap('Vallejo');

  await app.tap('Save');

  await expect(app.getControl(/Verdigris Mix Vallejo owned ×1/)).toBeVisible();
});
