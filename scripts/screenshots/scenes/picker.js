import { getPoint } from '../../../test/browser/support/createTouchscreen';
import { getMatchRows, matchHex } from '../../../test/browser/support/paintSteps';
import {
  getPhoto,
  KNIGHT_POINTS,
  openGallery,
  openPhoto,
  tapPhoto,
} from '../../../test/browser/support/pickerSteps';

const options = { catalog: 'full', demo: 'standard', settings: { hasSeenLightingHint: true } };

async function sampleArmour(app, file) {
  await openPhoto(app, file);
  await tapPhoto(app, KNIGHT_POINTS.armour);
}

async function openCamera(app) {
  await app.openTab('picker');
  await app.tap(app.t('common.photo.camera'));
}

async function startLightingFix(app) {
  await openPhoto(app, 'knight-warm-lamp.jpg');
  await app.tap(app.t('picker.lighting.title'));
  await app.waitUntilIdle();
}

async function findPalette(app) {
  await openPhoto(app);
  await app.tap(app.t('picker.palette.find'));
  await app.page.getByText(app.t('picker.palette.hint')).waitFor();
}

export const scenes = [
  { name: 'source', run: app => app.openTab('picker') },
  { name: 'invalid-hex', run: app => matchHex(app, '#12345G') },
  { name: 'hex', options, run: app => matchHex(app, '9a1115') },
  { name: 'camera', run: openCamera },
  { name: 'camera-denied', options: { device: { isCameraDenied: true } }, run: openCamera },
  { name: 'camera-missing', options: { device: { hasCamera: false } }, run: openCamera },
  { name: 'gallery-denied', options: { device: { isGalleryDenied: true } }, run: openGallery },
  {
    name: 'opening',
    options: { stalledMethod: 'imageDecoder.decodeImage' },
    async run(app) {
      await openGallery(app);
      await app.pickGalleryFile('knight.jpg');
      await app.page.getByText(app.t('common.photo.opening')).waitFor();
    },
  },
  {
    name: 'corrupt-photo',
    async run(app) {
      await openGallery(app);
      await app.pickGalleryFile({
        name: 'a.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('a'),
      });
      await app.page.getByText(app.t('common.photo.failedTitle')).waitFor();
    },
  },
  { name: 'photo', run: app => openPhoto(app) },
  { name: 'lighting-hint', run: app => sampleArmour(app) },
  { name: 'matches', options, run: app => sampleArmour(app) },
  {
    name: 'loupe',
    options,
    async run(app) {
      await sampleArmour(app);
      const handle = app.page.getByRole('button', { name: app.t('picker.expandResults') });
      if (await handle.isVisible()) {
        await app.tap(handle);
        await app.tap(app.t('picker.collapseResults'));
        await app.waitUntilIdle();
      }
      await app.touch.longPress(await getPoint(getPhoto(app), { x: 0.675, y: 0.485 }));
    },
  },
  {
    name: 'nudge',
    options,
    async run(app) {
      await sampleArmour(app);
      await app.tap(app.t('picker.nudge.title'));
    },
  },
  { name: 'lighting', run: startLightingFix },
  {
    name: 'lighting-refused',
    async run(app) {
      await startLightingFix(app);
      await tapPhoto(app, KNIGHT_POINTS.shield);
    },
  },
  {
    name: 'lighting-fixed',
    options,
    async run(app) {
      await startLightingFix(app);
      await tapPhoto(app, KNIGHT_POINTS.paper);
      await tapPhoto(app, KNIGHT_POINTS.armour);
    },
  },
  { name: 'palette', options, run: findPalette },
  {
    name: 'palette-swap',
    options,
    async run(app) {
      await findPalette(app);
      await app.waitUntilIdle();
      await app.tap(getMatchRows(app).first());
    },
  },
];
