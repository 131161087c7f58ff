import {
  choosePaintAction,
  getMatchRows,
  invalidateStoredPaintId,
  openPaint,
  searchPaints,
} from '../../../test/browser/support/paintSteps';
import { KNIGHT_POINTS, tapPhoto, waitForPhoto } from '../../../test/browser/support/pickerSteps';

const DEMO = { catalog: 'full', demo: 'standard' };

/** Returns a scene that opens the paint `paintName` and then runs `steps`. */
function createPaintScene(name, paintName, steps, options = DEMO) {
  return {
    name,
    options,
    async run(app) {
      await openPaint(app, paintName);
      await steps?.(app);
    },
  };
}

async function enterHex(app, text) {
  await choosePaintAction(app, 'results.correction.hex');
  await app.page.getByRole('textbox').fill(text);
  await app.tap(app.t('picker.useColor'));
}

async function sampleShield(app) {
  await choosePaintAction(app, 'results.correction.sample');
  await app.tap(app.t('common.photo.gallery'));
  await app.pickGalleryFile('knight.jpg');
  await waitForPhoto(app);
  await tapPhoto(app, KNIGHT_POINTS.shield);
}

export const scenes = [
  { name: 'search-idle', run: app => searchPaints(app, '') },
  { name: 'search', options: DEMO, run: app => searchPaints(app, 'blood red') },
  { name: 'search-no-results', run: app => searchPaints(app, 'zzz') },
  createPaintScene('opaque', 'Mephiston Red'),
  createPaintScene('metallic', 'Retributor Armour'),
  createPaintScene('wash', 'Nuln Oil'),
  createPaintScene('white', 'White Scar'),
  createPaintScene('scrolled', 'Mephiston Red', app =>
    getMatchRows(app).last().scrollIntoViewIfNeeded(),
  ),
  createPaintScene('shades', 'Teclis Blue', app => app.tap(app.t('results.tabs.shades'))),
  createPaintScene('mix-not-opaque', 'Leadbelcher', app => app.tap(app.t('results.tabs.mix'))),
  createPaintScene('long-names', 'Abyssal Midnight', null, { demo: 'longNames' }),
  createPaintScene('no-color', 'Lahmian Medium'),
  createPaintScene('not-matchable', 'Blood For The Blood God'),
  createPaintScene('menu', 'Mephiston Red', app => app.tap(app.t('common.moreActions'))),
  createPaintScene('note', 'Mephiston Red', app => app.tap(app.t('results.detail.addNote'))),
  createPaintScene('invalid-hex', 'Mephiston Red', app => enterHex(app, 'red')),
  createPaintScene('corrected', 'Mephiston Red', app => enterHex(app, '#A3201A')),
  createPaintScene('photo-correction', 'Mephiston Red', sampleShield),
  createPaintScene('barcodes', 'Mephiston Red', app =>
    choosePaintAction(app, 'results.barcodes.title'),
  ),
  createPaintScene(
    'no-barcodes',
    'Lahmian Medium',
    app => choosePaintAction(app, 'results.barcodes.title'),
    {},
  ),
  {
    name: 'linked-barcode',
    async run(app) {
      await app.openTab('inventory');
      await app.tap(app.t('scanning.barcode.title'));
      await app.getControl(app.t('scanning.barcode.typeCode')).waitFor();
      await app.feedBarcode('4006381333931');
      await app.tap(app.t('scanning.searchByName'));
      await app.page.getByRole('searchbox').fill('mephiston');
      await app.tap(/Mephiston Red/);
      await app.tap(app.t('scanning.confirmation.add'));
      await app.waitUntilIdle();
      await app.relaunch();
      await openPaint(app, 'Mephiston Red');
      await choosePaintAction(app, 'results.barcodes.title');
    },
  },
  {
    name: 'left-catalog',
    options: { demo: 'standard' },
    async run(app) {
      await invalidateStoredPaintId(app, 'gw:21-03');
      await app.openTab('inventory');
      await app.page.getByRole('searchbox').fill('mephiston');
      await app.tap(app.getControl(/Mephiston Red.*21-03/).first());
    },
  },
];
