import { getPoint } from './createTouchscreen';

/** Points of knight.jpg, as fractions of the image. */
export const KNIGHT_POINTS = {
  armour: { x: 0.43, y: 0.42 },
  shield: { x: 0.7, y: 0.49 },
  tabard: { x: 0.5, y: 0.62 },
  paper: { x: 0.88, y: 0.3 },
};

/** The photo's own element, whose box follows the pan and zoom. */
export function getPhoto(app) {
  return app.page.getByRole('img', { name: app.t('picker.photo') }).locator('img');
}

export async function waitForPhoto(app) {
  await app.page.getByRole('heading', { name: app.t('picker.instructions.title') }).waitFor();
  await app.waitUntilIdle();
}

export async function openGallery(app) {
  await app.openTab('picker');
  await app.tap(app.t('common.photo.gallery'));
}

/** Opens a file of test/fixtures/images in the picker. */
export async function openPhoto(app, file = 'knight.jpg') {
  await openGallery(app);
  await app.pickGalleryFile(file);
  await waitForPhoto(app);
}

/** Taps the photo at `fractions` of its width and height. */
export async function tapPhoto(app, fractions) {
  await app.touch.tap(await getPoint(getPhoto(app), fractions));
  await app.waitUntilIdle();
}

export function getSampleHeading(app) {
  return app.page.getByRole('heading', { name: /^#[0-9A-F]{6}$/ });
}
