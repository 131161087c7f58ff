const BLACK_BARCODE = '8429551709507';
const UNKNOWN_BARCODE = '4006381333931';

async function openScanner(app, scannerName) {
  await app.openTab('inventory');
  await app.waitUntilIdle();
  const scannerButton = app.getControl(app.t(`scanning.${scannerName}.title`));
  // A narrow screen has "Scan label" in its menu.
  if (!(await scannerButton.isVisible())) await app.tap(app.t('common.moreActions'));
  await app.tap(scannerButton);
}

async function scanBarcode(app, barcode) {
  await openScanner(app, 'barcode');
  await app.page.getByText(app.t('scanning.barcode.hint')).waitFor();
  await app.feedBarcode(barcode);
}

async function scanLabel(app, labelText) {
  await app.setDeviceState({ labelText });
  await openScanner(app, 'label');
  await app.tap(app.t('scanning.label.read'));
}

export const scenes = [
  { name: 'barcode-camera', run: app => openScanner(app, 'barcode') },
  {
    name: 'barcode-found',
    options: { demo: 'standard' },
    async run(app) {
      await scanBarcode(app, '8429551709514');
      await app.tap(app.t('scanning.confirmation.add'));
      await app.feedBarcode(BLACK_BARCODE);
    },
  },
  {
    name: 'barcode-near-duplicates',
    options: { demo: 'standard', catalog: 'full' },
    run: app => scanBarcode(app, '8429551720519'),
  },
  {
    name: 'barcode-added',
    async run(app) {
      await scanBarcode(app, BLACK_BARCODE);
      await app.tap(app.t('scanning.confirmation.add'));
    },
  },
  { name: 'barcode-unknown', run: app => scanBarcode(app, UNKNOWN_BARCODE) },
  {
    name: 'barcode-link',
    async run(app) {
      await scanBarcode(app, UNKNOWN_BARCODE);
      await app.tap(app.t('scanning.searchByName'));
      await app.page.getByRole('searchbox').fill('mephiston');
      await app.tap(/Mephiston Red/);
    },
  },
  {
    name: 'barcode-typed-invalid',
    async run(app) {
      await openScanner(app, 'barcode');
      await app.tap(app.t('scanning.barcode.typeCode'));
      await app.page.getByRole('textbox').fill('8429551709508');
      await app.tap(app.t('scanning.barcode.find'));
    },
  },
  {
    name: 'barcode-denied',
    options: { device: { isCameraDenied: true } },
    run: app => openScanner(app, 'barcode'),
  },
  {
    name: 'label-reading',
    async run(app) {
      await app.stallMethod('textRecognizer.recognizeText');
      await scanLabel(app, '');
    },
  },
  {
    name: 'label-candidates',
    options: { demo: 'standard', catalog: 'full' },
    async run(app) {
      await scanLabel(app, 'CITADEL BASE MEPHIST0N RED 12ml');
      await app.page.getByText(app.t('scanning.whichPaint')).waitFor();
    },
  },
  {
    name: 'label-no-text',
    async run(app) {
      await scanLabel(app, '');
      await app.page.getByText(app.t('scanning.label.noText')).waitFor();
    },
  },
  {
    name: 'label-no-candidate',
    async run(app) {
      await scanLabel(app, 'Shake well\nbefore use');
      await app.page.getByText(app.t('scanning.label.noCandidateTitle')).waitFor();
    },
  },
  {
    name: 'label-failed',
    async run(app) {
      await app.failMethod('textRecognizer.recognizeText', 'recognitionFailed');
      await scanLabel(app, '');
      await app.page.getByText(app.t('scanning.label.failed')).waitFor();
    },
  },
  {
    name: 'label-denied',
    options: { device: { isCameraDenied: true } },
    run: app => openScanner(app, 'label'),
  },
];
