import { getPoint } from './support/createTouchscreen';
import { expect, test } from './support/fixtures';
import { getMatchRows, matchHex, openRowActions } from './support/paintSteps';
import { KNIGHT_POINTS, openPhoto, tapPhoto } from './support/pickerSteps';

const SETTINGS = { hasSeenLightingHint: true };

async function sampleArmour(app) {
  await app.open({ settings: SETTINGS });
  await openPhoto(app);
  await tapPhoto(app, KNIGHT_POINTS.armour);
}

async function addToNewProjectAndOpen(app) {
  await app.page.getByRole('textbox', { name: 'Project name' }).fill('Paladin');
  await app.tap('Create project and add');
  await app.tap('Open');
}

test('Acceptance check 3: Brand filter shows only the one brand left selected', async ({ app }) => {
  await sampleArmour(app);

  for (const brandName of ['Citadel', 'Army Painter', 'AK Interactive']) {
    await app.tap(brandName);
  }

  await expect(getMatchRows(app)).toHaveText(Array(20).fill(/Vallejo · /));
});

test('a long press on a brand chip selects that brand alone', async ({ app }) => {
  await sampleArmour(app);

  await app.touch.longPress(await getPoint(app.getControl('Citadel')));
  await app.touch.release();

  await expect(getMatchRows(app)).toHaveText(Array(20).fill(/Citadel · /));
});

test('a match added to the inventory is the only owned match', async ({ app }) => {
  await sampleArmour(app);
  await openRowActions(app, 0);
  await app.tap('Add to inventory');
  await app.waitUntilIdle();

  await app.tap('Owned only');

  await expect(getMatchRows(app)).toHaveText([/owned ×1/]);
});

test('the collapsed sheet shows the best match and keeps the selected tab', async ({
  app,
  page,
}) => {
  await sampleArmour(app);
  await app.tap('Shades');

  await app.touch.drag(await getPoint(page.getByRole('heading', { name: /^#/ })), {
    x: 195,
    y: 740,
  });
  await expect(getMatchRows(app)).toHaveCount(1);
  await app.waitUntilIdle();
  await app.tap('Show more results');

  await expect(app.getControl('Shades')).toHaveAttribute('aria-selected', 'true');
});

test('the shades of a sample reach a palette with their labels', async ({ app, page }) => {
  await app.open();
  await matchHex(app, '#22519A');
  await app.tap('Shades');

  await app.tap('Add all 6 to project…');
  await addToNewProjectAndOpen(app);

  await expect(
    page.getByText(/^(deep shade|shade|base|highlight|edge highlight|wash)( · |$)/),
  ).toHaveCount(6);
});

test('a recipe of owned paints reaches a palette', async ({ app, page }) => {
  await app.open();
  for (const hex of ['#0F3D7C', '#FFFFFF']) {
    await matchHex(app, hex);
    await openRowActions(app, 0);
    await app.tap('Add to inventory');
    await app.waitUntilIdle();
    await app.tap('Close');
  }
  await matchHex(app, '#3C6FA8');
  await app.tap('Mix');

  await app.tap('Save to project…');
  await addToNewProjectAndOpen(app);

  await expect(
    page.getByRole('button', { name: /\d parts .+ 1 part Macragge Blue/ }),
  ).toBeVisible();
});
