import { getPoint } from './support/createTouchscreen';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 720 }, hasTouch: false, isMobile: false });

async function openFrame(page) {
  await page.goto('/?catalog=sample');
  const frame = page.frameLocator('iframe');
  await frame.getByRole('tab', { name: 'Picker' }).waitFor();
  return frame;
}

async function clickThrough(frame, tabName, ...buttonNames) {
  await frame.getByRole('tab', { name: tabName }).click();
  for (const name of buttonNames) {
    await frame.getByRole('button', { name, exact: true }).click();
  }
}

async function openSamplePhoto(page) {
  const frame = await openFrame(page);
  await clickThrough(frame, 'Picker', 'Gallery', 'Knight in daylight');
  const stage = frame.getByTestId('photoStage');
  await stage.hover();
  return { photo: frame.getByRole('img', { name: /photo/i }).locator('img'), stage };
}

async function zoomWithWheel(page) {
  await page.keyboard.down('Control');
  for (let notchIndex = 0; notchIndex < 5; notchIndex += 1) await page.mouse.wheel(0, -100);
  await page.keyboard.up('Control');
}

function getWindowWidth(frame) {
  return frame.locator('body').evaluate(() => window.innerWidth);
}

test('the frame says that it runs on the sample catalog', async ({ page }) => {
  await openFrame(page);

  await expect(page.getByText('Running on the sample catalog.')).toBeVisible();
});

test('the device control changes the window size that the app sees', async ({ page }) => {
  const frame = await openFrame(page);
  expect(await getWindowWidth(frame)).toBe(390);

  await page.getByRole('button', { name: 'Tablet, landscape' }).click();

  expect(await getWindowWidth(frame)).toBe(1180);
});

test('the app fills a small window', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 700 });

  await openFrame(page);

  expect(await page.locator('iframe').boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 360,
    height: 700,
  });
});

test('demo data and its photo survive a reload', async ({ page }) => {
  const frame = await openFrame(page);
  await page.getByRole('button', { name: 'Load demo data' }).click();
  await frame.getByText('Order of the Chevron').waitFor();

  await page.reload();

  const photo = frame.getByRole('button', { name: /Order of the Chevron/ }).locator('img');
  await expect(photo).toHaveJSProperty('naturalHeight', 2048);
});

test('Clear data returns to a first launch', async ({ page }) => {
  await page.goto('/?catalog=sample&demo=standard');
  const frame = page.frameLocator('iframe');
  await frame.getByText('Order of the Chevron').waitFor();

  await page.getByRole('button', { name: 'Clear data' }).click();

  await expect(frame.getByText('No active projects')).toBeVisible();
});

test('the camera switch denies the camera', async ({ page }) => {
  const frame = await openFrame(page);

  await page.getByRole('switch', { name: 'Deny the camera' }).check();
  await clickThrough(frame, 'Picker', 'Camera');

  await expect(frame.getByText('Camera access is off')).toBeVisible();
});

test('the example barcode reaches the scanner and names a paint', async ({ page }) => {
  const frame = await openFrame(page);
  await clickThrough(frame, 'Inventory', 'Scan barcode');
  await frame.locator('#bottle-shading').waitFor({ state: 'attached' });

  await page.getByRole('button', { name: 'Feed barcode' }).click();

  await expect(frame.getByRole('heading', { name: 'Black', exact: true })).toBeVisible();
});

test('Control with the wheel zooms the photo', async ({ page }) => {
  const { photo } = await openSamplePhoto(page);
  const { width } = await photo.boundingBox();

  await zoomWithWheel(page);

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(width * 1.5);
});

test('a drag with Shift pans a zoomed photo', async ({ page }) => {
  const { photo, stage } = await openSamplePhoto(page);
  await zoomWithWheel(page);
  const startPoint = await getPoint(stage);
  const { x } = await photo.boundingBox();

  await page.keyboard.down('Shift');
  await page.mouse.down();
  await page.mouse.move(startPoint.x + 80, startPoint.y, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await photo.boundingBox()).x).toBeGreaterThan(x + 40);
});

test('a mouse drag scrolls a row of chips without pressing one', async ({ page }) => {
  const frame = await openFrame(page);
  await clickThrough(frame, 'Picker');
  await frame.getByLabel('Hex code').fill('22519A');
  await frame.getByLabel('Hex code').press('Enter');
  const chip = frame.getByRole('checkbox', { name: 'Citadel' });
  const { x, y } = await getPoint(chip);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 100, y, { steps: 5 });
  await page.mouse.up();

  expect((await getPoint(chip)).x).toBeLessThan(x - 80);
  await expect(chip).toBeChecked();
});
