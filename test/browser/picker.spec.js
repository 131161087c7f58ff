import { computeDeltaE } from '../../src/utils/color/computeDeltaE';
import { createColorFromHex } from '../../src/utils/color/createColor';
import { getPoint } from './support/createTouchscreen';
import { expect, test } from './support/fixtures';
import { getMatchRows } from './support/paintSteps';
import {
  getPhoto,
  getSampleHeading,
  KNIGHT_POINTS,
  openPhoto,
  tapPhoto,
  waitForPhoto,
} from './support/pickerSteps';

const GRADIENT_SIZE = 256;

/** A PNG whose red channel is the pixel's x and whose green channel is its y. */
async function createCoordinateImage(page) {
  const dataUrl = await page.evaluate(size => {
    const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
    const data = new ImageData(size, size);
    for (let index = 0; index < size * size; index += 1) {
      data.data.set([index % size, Math.floor(index / size), 0, 255], index * 4);
    }
    canvas.getContext('2d').putImageData(data, 0, 0);
    return canvas.toDataURL();
  }, GRADIENT_SIZE);
  return {
    name: 'a.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Returns the pixel that the element `photo` draws at the window position `point`. */
async function getDrawnPixel(photo, point) {
  const box = await photo.boundingBox();
  return {
    x: Math.floor(((point.x - box.x) / box.width) * GRADIENT_SIZE),
    y: Math.floor(((point.y - box.y) / box.height) * GRADIENT_SIZE),
  };
}

async function openZoomedCoordinateImage(app) {
  await app.open({ settings: { sampleSize: 1 } });
  await openPhoto(app, await createCoordinateImage(app.page));
  const center = await getPoint(getPhoto(app));
  await app.touch.pinch(center, { scale: 3, endCenter: { x: center.x + 40, y: center.y - 30 } });
  await app.waitUntilIdle();
}

async function readSampleLab(app) {
  return createColorFromHex(await getSampleHeading(app).textContent()).lab;
}

test('Acceptance check 2: sampling pure red shows its values and ascending results', async ({
  app,
  page,
}) => {
  await app.open();
  await openPhoto(app, 'pure-red.png');

  await tapPhoto(app, { x: 0.5, y: 0.5 });

  await expect(getSampleHeading(app)).toHaveText('#FF0000');
  await expect(page.getByText('RGB 255, 0, 0')).toBeVisible();
  const deltaEs = (await page.getByText(/^\d+\.\d\d$/).allTextContents()).map(Number);
  expect(deltaEs).toHaveLength(20);
  expect(deltaEs).toEqual([...deltaEs].sort((first, second) => first - second));
});

test('Acceptance check 11: a denied camera is explained, and Gallery still works', async ({
  app,
  page,
}) => {
  await app.open({ device: { isCameraDenied: true } });
  await app.openTab('picker');

  await app.tap('Camera');

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await app.tap('Gallery');
  await app.pickGalleryFile('pure-red.png');
  await waitForPhoto(app);
  await expect(getPhoto(app)).toBeAttached();
});

test('two fingers zoom without taking a sample', async ({ app, page }) => {
  await openZoomedCoordinateImage(app);

  expect((await getPhoto(app).boundingBox()).width).toBeGreaterThan(
    1.5 * page.viewportSize().width,
  );
  await expect(getSampleHeading(app)).toHaveCount(0);
});

test('a tap on a zoomed and panned photo samples the pixel drawn there', async ({ app, page }) => {
  await openZoomedCoordinateImage(app);
  const point = { x: 120, y: 250 };
  const { x, y } = await getDrawnPixel(getPhoto(app), point);

  await app.touch.tap(point);

  await expect(page.getByText(`RGB ${x}, ${y}, 0`)).toBeVisible();
});

test('a drag samples the pixel under the crosshair of a 4× loupe', async ({ app, page }) => {
  await openZoomedCoordinateImage(app);
  const loupe = page.getByTestId('loupe');
  await app.touch.longPress({ x: 120, y: 300 });
  await app.touch.moveTo({ x: 260, y: 380 });
  await app.waitUntilIdle();
  const { x, y } = await getDrawnPixel(loupe.locator('img'), await getPoint(loupe));
  const magnifiedBox = await loupe.locator('img').boundingBox();
  expect(magnifiedBox.width / (await getPhoto(app).boundingBox()).width).toBeCloseTo(4);
  await expect(loupe).toHaveCSS('background-color', `rgb(${x}, ${y}, 0)`);

  await app.touch.release();

  await expect(page.getByText(`RGB ${x}, ${y}, 0`)).toBeVisible();
});

test('dragging the loupe commits no React render', async ({ app, page }) => {
  // React reports every commit to the DevTools hook, if one exists when it loads.
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
  await app.open();
  await openPhoto(app);
  await tapPhoto(app, KNIGHT_POINTS.armour);
  await app.touch.longPress({ x: 120, y: 250 });
  const commitCount = await page.evaluate(() => window.commitCount);

  await app.touch.moveTo({ x: 260, y: 200 });

  expect(commitCount).toBeGreaterThan(0);
  expect(await page.evaluate(() => window.commitCount)).toBe(commitCount);
});

test('the sampled point stays visible above the sheet', async ({ app, page }) => {
  await app.open();
  await openPhoto(app);

  await tapPhoto(app, { x: 0.5, y: 0.9 });

  const markerPoint = await getPoint(page.getByTestId('photoMarker'));
  expect(markerPoint.y).toBeLessThan((await getSampleHeading(app).boundingBox()).y - 30);
});

test('the sheet returns to its half height when Fine position is turned off', async ({ app }) => {
  await app.open();
  await openPhoto(app);
  await tapPhoto(app, KNIGHT_POINTS.armour);
  await app.tap('Fine position');
  await expect(app.getControl('Shades')).toBeHidden();

  await app.tap('Fine position');

  await expect(app.getControl('Shades')).toBeInViewport();
});

test('a new sample scrolls the side panel back to its header', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.open();
  await openPhoto(app);
  await tapPhoto(app, KNIGHT_POINTS.armour);
  await page.getByText(app.t('results.accuracy')).scrollIntoViewIfNeeded();

  await tapPhoto(app, KNIGHT_POINTS.shield);

  await expect(getSampleHeading(app)).toBeInViewport();
});

test('dragging the sheet with a mouse does not open the row under it', async ({ app, page }) => {
  await app.open();
  await openPhoto(app);
  await tapPhoto(app, KNIGHT_POINTS.armour);
  const { x, y } = await getPoint(getMatchRows(app).first());
  await page.mouse.move(x, y);

  await page.mouse.down();
  await page.mouse.move(x, y - 150, { steps: 15 });
  await page.mouse.up();

  await expect(app.getControl('Show more of the photo')).toBeVisible();
});

test('a Display P3 photo is sampled in sRGB', async ({ app }) => {
  await app.open();
  await openPhoto(app, 'display-p3-C8321E.png');

  await tapPhoto(app, { x: 0.5, y: 0.5 });

  const expectedLab = createColorFromHex('#C8321E').lab;
  expect(computeDeltaE(await readSampleLab(app), expectedLab)).toBeLessThan(0.5);
});

test('Fix lighting makes paper under a warm lamp neutral', async ({ app }) => {
  await app.open();
  await openPhoto(app, 'knight-warm-lamp.jpg');
  await app.tap('Fix lighting');
  await tapPhoto(app, KNIGHT_POINTS.paper);

  await tapPhoto(app, KNIGHT_POINTS.paper);

  expect(computeDeltaE(await readSampleLab(app), { L: 95, a: 0, b: 0 })).toBeLessThan(1);
});

test('a palette pin can be dragged', async ({ app, page }) => {
  await app.open();
  await openPhoto(app);
  await app.tap('Find palette');
  await page.getByText(app.t('picker.palette.hint')).waitFor();
  await app.waitUntilIdle();
  const markers = page.getByTestId('photoMarker');
  const pinCount = await markers.count();
  const endPoint = await getPoint(getPhoto(app), { x: 0.9, y: 0.7 });

  await app.touch.drag(await getPoint(markers.first()), endPoint);
  await app.waitUntilIdle();

  const { x, y } = await getPoint(markers.first());
  expect(Math.hypot(x - endPoint.x, y - endPoint.y)).toBeLessThan(2);
  await expect(markers).toHaveCount(pinCount);
});
