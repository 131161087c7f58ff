import { getPoint } from './support/createTouchscreen';
import { expect, test } from './support/fixtures';
import { getMatchRows } from './support/paintSteps';
import { KNIGHT_POINTS, openPhoto, tapPhoto, waitForPhoto } from './support/pickerSteps';
import {
  addGalleryPhoto,
  chooseProjectAction,
  createProject,
  getControlContaining,
  openCategories,
  openProject,
} from './support/projectSteps';

const PHOTO_DIRECTORY = '/documents/photos';

async function addFirstMatchToProject(app) {
  await app.tap(app.getControl(/^Actions for/).first());
  await app.tap('Add to project…');
}

/** Drags the handle in the row of `sourceRow` to the height of `targetRow`. */
async function dragRow(app, sourceRow, targetRow) {
  await app.waitUntilIdle();
  const box = await sourceRow.boundingBox();
  const handlePoint = { x: box.x + box.width + 22, y: box.y + box.height / 2 };
  const targetPoint = await getPoint(targetRow);
  await app.touch.drag(handlePoint, { x: handlePoint.x, y: targetPoint.y });
  await app.waitUntilIdle();
}

test('Acceptance check 7: Add to project shows the same ΔE in the Palette tab', async ({
  app,
  page,
}) => {
  await app.open();
  await openPhoto(app);
  await tapPhoto(app, KNIGHT_POINTS.armour);
  const [deltaEText] = (await getMatchRows(app).first().textContent()).match(/ΔE \d+\.\d\d/);

  await addFirstMatchToProject(app);
  await page.getByRole('textbox', { name: 'Project name' }).fill('Knight');
  await app.tap('Create project and add');
  await app.tap('Open');

  await expect(page.getByRole('tab', { name: 'Palette' })).toHaveAttribute('aria-selected', 'true');
  await expect(getMatchRows(app)).toHaveCount(1);
  await expect(getMatchRows(app)).toContainText(deltaEText);
  await expect(app.getControl('Pick colours from photo 1')).toBeVisible();
});

test('Acceptance check 8: Category delete names the project count and clears the category', async ({
  app,
  page,
}) => {
  await app.open({ demo: 'standard' });
  await openProject(app, 'Swamp troll');
  await chooseProjectAction(app, 'projects.form.editTitle');
  await app.tap('Army');
  await app.tap('Save');
  await expect(page.getByText(/^Army · 5 paints/)).toBeVisible();
  await app.tap('Back');
  await openCategories(app);
  await app.tap(/^Army/);

  await app.tap('Delete');
  await expect(page.getByText('2 projects use it and will have no category.')).toBeVisible();
  await app.tap('Delete');

  await app.tap('Back');
  for (const name of ['Swamp troll', 'Order of the Chevron']) {
    await openProject(app, name);
    await expect(page.getByText(/^No category/)).toBeVisible();
    await app.tap('Back');
    await app.waitUntilIdle();
  }
});

test('Acceptance check 12: Project delete removes its three photo files', async ({ app, page }) => {
  await app.open();
  await createProject(app, 'Knight');
  await app.tap('Photos');
  for (const number of [1, 2, 3]) {
    await addGalleryPhoto(app);
    await expect(app.getControl(`Delete photo ${number}`)).toBeVisible();
  }
  expect(await app.callService('files.listFiles', PHOTO_DIRECTORY)).toHaveLength(3);

  await chooseProjectAction(app, 'projects.detail.delete');
  await app.tap('Delete');

  await expect(page.getByText('Project deleted')).toBeVisible();
  expect(await app.callService('files.listFiles', PHOTO_DIRECTORY)).toEqual([]);
});

test('a match from a project photo is saved without a question', async ({ app, page }) => {
  await app.open({ demo: 'standard' });
  await openProject(app);
  await app.tap('Pick colours from photo 1');
  await waitForPhoto(app);
  await tapPhoto(app, KNIGHT_POINTS.shield);

  await addFirstMatchToProject(app);
  await app.tap('Open');

  await expect(page.getByRole('button', { name: 'Other paints', exact: true })).toBeAttached();
  expect(await app.callService('files.listFiles', PHOTO_DIRECTORY)).toHaveLength(1);
});

test('a found palette that is added twice from a project photo is stored once', async ({
  app,
  page,
}) => {
  await app.open({ demo: 'standard' });
  await openProject(app);
  await app.tap('Pick colours from photo 1');
  await waitForPhoto(app);
  await app.tap(app.t('picker.palette.find'));
  const addButtonName = new RegExp(
    `^${app.t('picker.palette.addToProject_other', { count: '\\d' })}`,
  );
  await app.tap(addButtonName);

  await app.tap(addButtonName);

  await expect(page.getByText('Already in Order of the Chevron').first()).toBeVisible();
});

test('a dragged palette entry keeps its new position after a relaunch', async ({ app }) => {
  await app.open({ demo: 'standard' });
  await openProject(app);

  await dragRow(
    app,
    getControlContaining(app, 'Kantor Blue'),
    getControlContaining(app, 'Teclis Blue'),
  );
  await app.relaunch();
  await openProject(app);

  await expect(app.getControl(/ Blue/)).toHaveText([/Alaitoc/, /Teclis/, /Kantor/]);
});

test('a dragged category keeps its new position after a relaunch', async ({ app }) => {
  await app.open();
  await openCategories(app);

  await dragRow(app, app.getControl(/^Vehicle/), app.getControl(/^Army/));
  await app.relaunch();
  await openCategories(app);

  await expect(app.getControl(/^(Army|Character|Vehicle)/)).toHaveText([
    /Vehicle/,
    /Army/,
    /Character/,
  ]);
});

test('a Citadel recipe converts to Vallejo and is copied as text', async ({ app }) => {
  await app.open({ demo: 'standard' });
  await openProject(app, 'Swamp troll');
  await app.tap('Convert');
  await app.tap('Vallejo');
  await app.waitUntilIdle();
  for (const swap of await app.page.getByRole('checkbox', { name: /^Instead of/ }).all()) {
    if (!(await swap.isChecked())) await swap.tap();
  }

  await app.tap('Swap 5 paints');
  await chooseProjectAction(app, 'projects.detail.copyRecipe');

  const recipe = await app.readClipboard();
  expect(recipe.match(/\(Vallejo/g)).toHaveLength(5);
  expect(recipe).not.toContain('Citadel');
});
