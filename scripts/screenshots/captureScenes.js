import path from 'node:path';
import { test } from '../../test/browser/support/fixtures';
import { loadScenes, openScene } from './loadScenes';
import { OUTPUT_DIRECTORY } from './outputDirectory';

const THEMES = (process.env.THEMES ?? 'light,dark').split(',');

for (const scene of loadScenes()) {
  test(scene.id, async ({ app, page, viewport }, testInfo) => {
    await openScene(app, scene);

    for (const theme of THEMES) {
      const name = `${scene.id}.${testInfo.project.name}.${theme}`;
      const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await page.emulateMedia({ colorScheme: theme });
      await app.waitUntilIdle();
      await page.screenshot({ path: filePath });
      const description = JSON.stringify({ name, filePath, width: viewport.width });
      testInfo.annotations.push({ type: 'capture', description });
    }
  });
}
