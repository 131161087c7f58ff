import escapeRegExp from 'lodash/escapeRegExp';

const KNIGHT_PROJECT = 'Order of the Chevron';

/** Locates the control whose name contains `text`. */
export function getControlContaining(app, text) {
  return app.getControl(new RegExp(escapeRegExp(text)));
}

export async function openProject(app, name = KNIGHT_PROJECT) {
  await app.openTab('projects');
  await app.tap(getControlContaining(app, name));
}

export async function createProject(app, name) {
  await app.openTab('projects');
  await app.tap(app.t('projects.newProject'));
  await app.page.getByRole('textbox', { name: app.t('projects.form.name') }).fill(name);
  await app.tap(app.t('common.save'));
}

export async function chooseProjectAction(app, labelKey) {
  await app.tap(app.t('projects.detail.actions'));
  await app.tap(app.t(labelKey));
}

export async function addGalleryPhoto(app) {
  await app.tap(app.t('common.photo.gallery'));
  await app.tap('Knight in daylight');
}

export async function openCategories(app) {
  await app.openTab('settings');
  await app.tap(getControlContaining(app, app.t('settings.categories')));
}
