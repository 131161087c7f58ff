import { defineConfig } from '@playwright/test';
import { baseConfig, VIEWPORTS } from '../../test/browser/support/baseConfig';

const LANGUAGES = ['en', 'es'];

function createVariants(language) {
  const sizeVariants = Object.entries(VIEWPORTS).map(([sizeName, viewport]) => ({
    name: `${language}-${sizeName}`,
    use: { viewport, appOptions: { language } },
  }));
  const largeTextVariant = {
    name: `${language}-large-text`,
    use: { appOptions: { language, fontScale: 2 } },
  };
  return [...sizeVariants, largeTextVariant];
}

export default defineConfig(baseConfig, {
  testMatch: 'captureScenes.js',
  reporter: [['list'], ['./ContactSheetReporter.js']],
  projects: LANGUAGES.flatMap(createVariants),
  use: { deviceScaleFactor: Number(process.env.SCALE ?? 1) },
});
