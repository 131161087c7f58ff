import { loadScenes, openScene } from '../../scripts/screenshots/loadScenes';
import { findControlProblems } from './support/findControlProblems';
import { expect, test } from './support/fixtures';

test('findControlProblems reports a small control with no role and no name', async ({ page }) => {
  await page.setContent(
    '<div id="root"><div style="cursor: pointer; width: 44px; height: 43px"></div></div>',
  );

  expect(await findControlProblems(page)).toEqual([
    expect.stringContaining('has no role'),
    expect.stringContaining('has no name'),
    expect.stringContaining('is 44×43'),
  ]);
});

test('findControlProblems inspects the controls of the app', async ({ app, page }) => {
  await app.open();

  await app.getControl('Settings').evaluate(tab => (tab.style.maxWidth = '40px'));

  expect(await findControlProblems(page)).toEqual([expect.stringMatching(/^Settings is 40×/)]);
});

for (const scene of loadScenes()) {
  test(`every control of ${scene.id} has a role, a name and a 44 target`, async ({ app, page }) => {
    await openScene(app, scene);

    expect(await findControlProblems(page)).toEqual([]);
  });
}
