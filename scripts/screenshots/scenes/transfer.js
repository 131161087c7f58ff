import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import {
  backUp,
  chooseBackup,
  chooseList,
  createTextFile,
  openImport,
  openSettingsRow,
} from '../../../test/browser/support/transfer';

const HEADER = 'Brand,SKU,Paint Name,Paint Class,Count';
const MATCHED_ROWS = sampleCatalogData.paints
  .filter((_, index) => index % 3 === 0)
  .map(({ brandName, sku, name, line }) => `${brandName},${sku},"${name}",${line},1`);
const UNDECIDED_ROWS = [
  'Vallejo,70.957,Bone White,Game Color,1',
  'Vallejo,,Black,,2',
  'Army Painter,AW9999,Pure Red,Air,1',
  'Citadel,,Khorne Red,Layer,1',
  'Garage Mix,1,Swamp Sludge,,1',
  'The Extraordinarily Small Batch Paint Works,ESB-0001,Abyssal Midnight Ultramarine of the Ninth Legion,Limited Edition Inks,3',
];
const WARNING_ROWS = ['Citadel,21-03,Mephiston Red,Base,120', 'Citadel,24-14,Nuln Oil,Shade,half'];

function createListSteps(rows, ...steps) {
  return async app => {
    await openImport(app);
    await chooseList(app, createTextFile('paints.csv', [HEADER, ...rows].join('\n')));
    await app.getControl(app.t('transfer.review.modes.set')).waitFor();
    for (const step of steps) await step(app);
  };
}

const createReviewSteps = (...steps) =>
  createListSteps([...UNDECIDED_ROWS, ...MATCHED_ROWS], ...steps);
const showUnmatched = app => app.tap(app.t('transfer.review.statuses.unmatched', { count: 2 }));

async function previewOwnBackup(app) {
  const path = await backUp(app);
  await app.tap(app.t('common.done'));
  await chooseBackup(app, path);
  await app.getControl(app.t('transfer.restore.start')).waitFor();
}

async function askToRestore(app) {
  await previewOwnBackup(app);
  await app.tap(app.t('transfer.restore.start'));
}

function waitForText(app, key) {
  return app.page.getByText(app.t(key)).waitFor();
}

const DEMO = { demo: 'standard' };

export const scenes = [
  { name: 'import-source', run: openImport },
  {
    name: 'import-pasted',
    async run(app) {
      await openImport(app);
      await app.page.getByRole('textbox').fill('2x Khorne Red\nNuln Oil\nVallejo 70.950 Black x3');
    },
  },
  {
    name: 'import-refused',
    async run(app) {
      await openImport(app);
      await chooseList(app, createTextFile('paints.xlsx', 'PK\x03\x04'));
      await waitForText(app, 'transfer.errors.listIsWorkbook');
    },
  },
  {
    name: 'import-reading',
    async run(app) {
      await openImport(app);
      await app.stallMethod('files.readBytes');
      await chooseList(app, 'paintrack.csv');
      await waitForText(app, 'transfer.import.reading');
    },
  },
  { name: 'review-ambiguous', run: createReviewSteps() },
  { name: 'review-unmatched', run: createReviewSteps(showUnmatched) },
  {
    name: 'review-decided',
    run: createReviewSteps(
      showUnmatched,
      app => app.tap(app.t('transfer.review.keepRow', { name: 'Swamp Sludge' })),
      app => app.tap(app.getControl(/Abyssal/).last()),
    ),
  },
  { name: 'review-matched', run: createListSteps(MATCHED_ROWS) },
  { name: 'review-warnings', run: createListSteps(WARNING_ROWS) },
  { name: 'review-options', run: createListSteps(WARNING_ROWS, app => app.tap(/Mephiston Red/)) },
  { name: 'review-nothing', run: createListSteps(UNDECIDED_ROWS.slice(-2)) },
  {
    name: 'import-result',
    options: DEMO,
    run: createReviewSteps(
      app => app.tap(app.t('transfer.review.import', { count: MATCHED_ROWS.length })),
      app => waitForText(app, 'transfer.result.message'),
    ),
  },
  { name: 'backup', options: DEMO, run: app => openSettingsRow(app, 'settings.backUp') },
  { name: 'backup-saved', options: DEMO, run: backUp },
  {
    name: 'backup-running',
    options: DEMO,
    async run(app) {
      await openSettingsRow(app, 'settings.backUp');
      await app.stallMethod('archive.createArchive');
      await app.tap(app.t('transfer.backup.start'));
    },
  },
  {
    name: 'backup-failed',
    async run(app) {
      await openSettingsRow(app, 'settings.backUp');
      await app.setDeviceState({ isDiskFull: true });
      await app.tap(app.t('transfer.backup.start'));
    },
  },
  { name: 'restore', run: app => openSettingsRow(app, 'settings.restore') },
  {
    name: 'restore-refused',
    async run(app) {
      await chooseBackup(app, 'paintrack.csv');
      await waitForText(app, 'transfer.errors.backupForeign');
    },
  },
  { name: 'restore-preview', options: DEMO, run: previewOwnBackup },
  { name: 'restore-confirmation', options: DEMO, run: askToRestore },
  {
    name: 'restore-done',
    options: DEMO,
    async run(app) {
      await askToRestore(app);
      await app.tap(app.t('transfer.restore.confirm'));
      await waitForText(app, 'transfer.restore.doneHeading');
    },
  },
];
