import fs from 'node:fs';
import path from 'node:path';
import { computeDeltaE } from '../../src/utils/color/computeDeltaE';
import { createColorFromHex, createColorFromRgb } from '../../src/utils/color/createColor';
import { expect, test } from './support/fixtures';

/** Resolves to the size of a fixture and the colors at the middle of its top and bottom halves. */
async function decodeFixture(page, fileName) {
  const base64 = fs.readFileSync(path.join(__dirname, '../fixtures/images', fileName), 'base64');
  const { halves, ...size } = await page.evaluate(async content => {
    const { files, imageDecoder } = window.preview.services;
    const sourcePath = `${files.temporaryDirectory}/fixture`;
    await files.writeBytes(
      sourcePath,
      Uint8Array.from(atob(content), byte => byte.charCodeAt(0)),
    );
    const { width, height, pixels } = await imageDecoder.decodeImage(sourcePath);
    const offsets = [0.25, 0.75].map(y => (y * height * width + width / 2) * 4);
    return { width, height, halves: offsets.map(offset => [...pixels.slice(offset, offset + 3)]) };
  }, base64);
  const [top, bottom] = halves.map(([r, g, b]) => createColorFromRgb({ r, g, b }));
  return { ...size, top, bottom };
}

test.beforeEach(({ app }) => app.open());

test('pure red stays exact', async ({ page }) => {
  expect((await decodeFixture(page, 'pure-red.png')).top.hex).toBe('#FF0000');
});

test('Display P3 is converted to sRGB', async ({ page }) => {
  const { top } = await decodeFixture(page, 'display-p3-C8321E.png');

  expect(computeDeltaE(top.lab, createColorFromHex('#C8321E').lab)).toBeLessThan(0.5);
});

test('EXIF rotation is applied', async ({ page }) => {
  const { width, height, top, bottom } = await decodeFixture(page, 'exif-orientation-6.jpg');

  expect([width, height]).toEqual([400, 600]);
  expect(top.lab.b).toBeLessThan(-40);
  expect(bottom.lab.b).toBeGreaterThan(40);
});

test('transparent pixels become white', async ({ page }) => {
  expect((await decodeFixture(page, 'transparent.png')).top.hex).toBe('#FFFFFF');
});

test('a 48 MP photo is scaled to 2048 px', async ({ page }) => {
  expect(await decodeFixture(page, 'large-48mp.jpg')).toMatchObject({ width: 2048, height: 1536 });
});
