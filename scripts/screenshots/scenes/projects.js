import { matchHex, openPaint } from '../../../test/browser/support/paintSteps';
import { openPhoto } from '../../../test/browser/support/pickerSteps';
import {
  addGalleryPhoto,
  chooseProjectAction,
  createProject,
  getControlContaining,
  openCategories,
  openProject,
} from '../../../test/browser/support/projectSteps';

const DEMO = { demo: 'standard' };
const LONG_NAMES = { demo: 'longNames' };
const PROJECTS_OFF = { settings: { projectsEnabled: false } };

/** Returns steps that run `prepare` and then tap the controls named by `labelKeys`. */
function createSteps(prepare, ...labelKeys) {
  return async app => {
    await prepare(app);
    for (const labelKey of labelKeys) await app.tap(app.t(labelKey));
  };
}

const openDashboard = app => app.openTab('dashboard');
const openList = app => app.openTab('projects');
const openKnight = app => openProject(app);
const openNewProject = app => createProject(app, 'Goblin warband');

async function openEntryMenu(app) {
  await openProject(app);
  await app.tap(getControlContaining(app, 'Alaitoc Blue'));
}

async function openPaintAddition(app) {
  await createSteps(openNewProject, 'projects.palette.addPaint')(app);
  await app.page.getByRole('searchbox').fill('Mephiston Red');
  await app.tap(getControlContaining(app, 'Mephiston Red').first());
}

async function openCategoryMenu(app) {
  await openCategories(app);
  await app.tap(getControlContaining(app, app.t('projects.defaultCategories.army')));
}

async function openConversion(app) {
  await openProject(app);
  await chooseProjectAction(app, 'projects.convert.title');
}

async function openAddToProject(app) {
  await openPaint(app, 'Mephiston Red');
  await app.tap(app.t('results.detail.addToProject'));
}

async function openFoundPaletteForm(app) {
  await openPhoto(app, 'knight-warm-lamp.jpg');
  await app.tap(app.t('picker.palette.find'));
  await app.page.getByText(app.t('picker.palette.hint')).waitFor();
  await app.waitUntilIdle();
  await app.tap(new RegExp(`^${app.t('picker.palette.addToProject_other', { count: '\\d' })}`));
}

async function saveToNewProject(app) {
  await app.page
    .getByRole('textbox', { name: app.t('projects.addToProject.projectName') })
    .fill('Knight');
  await app.tap(app.t('projects.addToProject.create'));
  await app.tap(app.t('projects.addToProject.open'));
}

export const scenes = [
  { name: 'dashboard', options: DEMO, run: openDashboard },
  { name: 'dashboard-empty', run: openDashboard },
  { name: 'dashboard-long-names', options: LONG_NAMES, run: openDashboard },
  { name: 'dashboard-coming-soon', options: PROJECTS_OFF, run: openDashboard },
  { name: 'list', options: LONG_NAMES, run: openList },
  { name: 'list-empty', run: openList },
  { name: 'list-coming-soon', options: PROJECTS_OFF, run: openList },
  {
    name: 'list-no-results',
    options: DEMO,
    run: createSteps(openList, 'projects.defaultCategories.terrain'),
  },
  {
    name: 'list-no-archived',
    run: createSteps(openNewProject, 'common.back', 'projects.list.status.archived'),
  },
  { name: 'form', run: createSteps(openList, 'projects.newProject') },
  { name: 'form-invalid', run: createSteps(openList, 'projects.newProject', 'common.save') },
  {
    name: 'form-unsaved',
    options: DEMO,
    run: createSteps(
      openKnight,
      'projects.detail.notes',
      'projects.notes.edit',
      'projects.noCategory',
      'common.cancel',
    ),
  },
  { name: 'palette', options: DEMO, run: openKnight },
  {
    name: 'palette-end',
    options: DEMO,
    async run(app) {
      await openProject(app);
      await app.waitUntilIdle();
      await app.getControl(app.t('projects.convert.action')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'palette-no-photo', options: DEMO, run: app => openProject(app, 'Swamp troll') },
  {
    name: 'palette-long-names',
    options: LONG_NAMES,
    run: app => openProject(app, 'The Most Honourable'),
  },
  {
    name: 'palette-from-photo',
    async run(app) {
      await openFoundPaletteForm(app);
      await saveToNewProject(app);
    },
  },
  {
    name: 'palette-mixture',
    options: DEMO,
    async run(app) {
      await matchHex(app, '#3E7C8A');
      await app.tap(app.t('results.tabs.mix'));
      await app.tap(app.getControl(app.t('results.mix.save')).first());
      await app.tap(app.t('projects.newProject'));
      await saveToNewProject(app);
    },
  },
  { name: 'palette-empty', run: openNewProject },
  { name: 'entry-add', run: openPaintAddition },
  { name: 'entry-menu', options: DEMO, run: openEntryMenu },
  {
    name: 'entry-form',
    options: DEMO,
    run: createSteps(openEntryMenu, 'projects.palette.editEntry'),
  },
  { name: 'entry-swap', options: DEMO, run: createSteps(openEntryMenu, 'projects.swap.title') },
  { name: 'menu', options: DEMO, run: createSteps(openKnight, 'projects.detail.actions') },
  {
    name: 'delete',
    options: DEMO,
    run: createSteps(openKnight, 'projects.detail.actions', 'projects.detail.delete'),
  },
  {
    name: 'photos',
    options: DEMO,
    async run(app) {
      await createSteps(openKnight, 'projects.detail.photos')(app);
      await addGalleryPhoto(app);
      await app.getControl(app.t('projects.photos.delete', { number: 2 })).waitFor();
    },
  },
  { name: 'photos-empty', run: createSteps(openNewProject, 'projects.detail.photos') },
  {
    name: 'photos-missing-file',
    options: DEMO,
    async run(app) {
      await app.callService('files.remove', '/documents/photos');
      await createSteps(openKnight, 'projects.detail.photos')(app);
    },
  },
  {
    name: 'photos-camera-denied',
    options: { device: { isCameraDenied: true } },
    run: createSteps(openNewProject, 'projects.detail.photos', 'common.photo.camera'),
  },
  {
    name: 'photos-save-failed',
    options: { failingMethod: 'files.moveFile' },
    async run(app) {
      await createSteps(openNewProject, 'projects.detail.photos')(app);
      await addGalleryPhoto(app);
      await app.page.getByText(app.t('projects.errors.photoSaveFailed')).first().waitFor();
    },
  },
  { name: 'notes', options: DEMO, run: createSteps(openKnight, 'projects.detail.notes') },
  { name: 'notes-empty', run: createSteps(openNewProject, 'projects.detail.notes') },
  { name: 'convert-owned', options: DEMO, run: openConversion },
  {
    name: 'convert-brand',
    options: { ...DEMO, catalog: 'full' },
    async run(app) {
      await openConversion(app);
      await app.tap('Vallejo');
    },
  },
  {
    name: 'convert-other-matches',
    options: DEMO,
    async run(app) {
      await openConversion(app);
      await app.tap(app.t('projects.convert.otherMatches', { name: 'Teclis Blue' }));
    },
  },
  {
    name: 'convert-nothing',
    options: DEMO,
    async run(app) {
      await openConversion(app);
      await app.tap('Citadel');
    },
  },
  {
    name: 'convert-empty-inventory',
    run: createSteps(openPaintAddition, 'projects.entry.add', 'projects.convert.action'),
  },
  { name: 'add-to-project', options: DEMO, run: openAddToProject },
  {
    name: 'add-to-new-project',
    options: DEMO,
    run: createSteps(
      openAddToProject,
      'projects.newProject',
      'projects.entry.custom.modelPart',
      'projects.addToProject.create',
    ),
  },
  { name: 'add-found-palette', run: openFoundPaletteForm },
  { name: 'add-to-first-project', run: openAddToProject },
  { name: 'categories', options: DEMO, run: openCategories },
  {
    name: 'categories-name-invalid',
    run: createSteps(openCategories, 'projects.categories.add', 'common.save'),
  },
  { name: 'categories-delete', options: DEMO, run: createSteps(openCategoryMenu, 'common.delete') },
];
