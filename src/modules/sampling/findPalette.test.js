import range from 'lodash/range';
import { createShadedImage, findSphereAt } from '../../../test/fixtures/createShadedImage';
import { convertRgbToHex } from '../../utils/color/hex';
import { convertOklchToRgb } from '../../utils/color/oklch';
import { applyLightingReference } from './correctLighting';
import { findPalette } from './findPalette';
import { samplePixels } from './samplePixels';

const BLUE = { hex: '#2B579E', x: 0.33, y: 0.4, radius: 0.25 };
const RED = { hex: '#A31F24', x: 0.72, y: 0.7, radius: 0.18 };
const ACCENT = { hex: '#40E030', x: 0.3, y: 0.35, radius: 0.02 };
const IMAGE = createShadedImage({ spheres: [BLUE, RED] });

/** Returns the sphere under each pin, and undefined for a pin on the backdrop. */
async function findPinnedSpheres(imageOptions, paletteOptions) {
  const image = createShadedImage(imageOptions);
  const pins = await findPalette(image, paletteOptions);
  return pins.map(({ x, y }) =>
    findSphereAt(imageOptions.spheres, x / image.width, y / image.height),
  );
}

test.each(['#F0F0F0', '#181818', '#C8A060'])(
  'each shaded sphere gets one pin, largest first, and the backdrop %s none',
  async backdropHex => {
    expect(await findPinnedSpheres({ spheres: [RED, BLUE], backdropHex })).toEqual([BLUE, RED]);
  },
);

test('a light and a dark paint of one hue each get a pin', async () => {
  const spheres = [
    { ...BLUE, hex: '#6A1010' },
    { ...RED, hex: '#F01818' },
  ];

  expect(await findPinnedSpheres({ spheres })).toEqual(spheres);
});

test('a small vivid accent is kept', async () => {
  expect(await findPinnedSpheres({ spheres: [BLUE, RED, ACCENT] })).toEqual([BLUE, RED, ACCENT]);
});

test('a small dull spot is dropped', async () => {
  const spot = { ...ACCENT, hex: '#706858' };

  expect(await findPinnedSpheres({ spheres: [BLUE, RED, spot] })).toEqual([BLUE, RED]);
});

test('there are at most 8 pins', async () => {
  const spheres = range(12).map(index => ({
    hex: convertRgbToHex(convertOklchToRgb({ lightness: 0.65, chroma: 0.2, hue: index * 30 })),
    x: 0.2 + 0.2 * (index % 4),
    y: 0.25 + 0.25 * Math.floor(index / 4),
    radius: 0.09,
  }));

  expect(await findPinnedSpheres({ spheres })).toHaveLength(8);
});

test('only the region is searched, and a paint that fills its border is no backdrop', async () => {
  const region = { x: 80.5, y: 100.5, width: 90, height: 90 };

  expect(await findPinnedSpheres({ spheres: [BLUE, RED, ACCENT] }, { region })).toEqual([
    BLUE,
    ACCENT,
  ]);
});

test('a region larger than the image is clipped to it', async () => {
  const region = { x: -50, y: -50, width: 1000, height: 1000 };

  expect(await findPalette(IMAGE, { region })).toEqual(await findPalette(IMAGE));
});

test('a region outside the image has no pins', async () => {
  expect(await findPalette(IMAGE, { region: { x: 500, y: 0, width: 9, height: 9 } })).toEqual([]);
});

test.each([
  [1, 1],
  [60, 40],
  [2048, 1],
])('a %d×%d image of one color gives that color', async (width, height) => {
  const pixels = new Uint8Array(width * height * 4).fill(200);

  expect(await findPalette({ width, height, pixels })).toMatchObject([
    { rgb: { r: 200, g: 200, b: 200 } },
  ]);
});

test("each pin's color is the corrected 5×5 sample at its point", async () => {
  const lightingReference = { referenceRgb: { r: 220, g: 200, b: 170 }, referenceType: 'paper' };

  const pins = await findPalette(IMAGE, { lightingReference });

  expect(pins).toHaveLength(2);
  expect(pins.map(pin => pin.rgb)).toEqual(
    pins.map(pin => applyLightingReference(samplePixels(IMAGE, pin, 5), lightingReference)),
  );
});

test('the same image gives the same pins', async () => {
  expect(await findPalette(IMAGE)).toEqual(await findPalette(IMAGE));
});

test('fewer than a million pixels of a 400 megapixel image are read', async () => {
  let channelReadCount = 0;
  const readChannel = () => {
    channelReadCount += 1;
    return 128;
  };

  await findPalette({ width: 20000, height: 20000, pixels: new Proxy({}, { get: readChannel }) });

  expect(channelReadCount / 3).toBeLessThan(1e6);
});

test('progress rises to 1, and timers run during the search', async () => {
  const fractions = [];
  let fractionAtTimer;
  setTimeout(() => (fractionAtTimer = fractions.at(-1)), 0);

  await findPalette(IMAGE, {
    region: { x: 0, y: 0, width: 300, height: 300 },
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
  expect(fractionAtTimer).toBeLessThan(0.1);
});
