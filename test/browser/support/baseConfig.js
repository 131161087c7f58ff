import path from 'node:path';
import { findChromium } from './findChromium';

const OWN_SERVER_PORT = 5183;

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export const VIEWPORTS = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};

// A development-mode bundle loads faster than the dev server's modules and keeps React's warnings.
const ownServer = {
  command: [
    'npx vite build --config dev/vite.config.mjs --mode development --minify false --logLevel error',
    `npx vite preview --config dev/vite.config.mjs --port ${OWN_SERVER_PORT} --strictPort`,
  ].join(' && '),
  env: { NODE_ENV: 'development' },
  cwd: PROJECT_ROOT,
  url: `http://127.0.0.1:${OWN_SERVER_PORT}/`,
  timeout: 300_000,
};

/** Shared by the browser tests and the screenshots. PREVIEW_URL names a preview that is running. */
export const baseConfig = {
  outputDir: path.join(PROJECT_ROOT, 'build/test-results'),
  forbidOnly: Boolean(process.env.CI),
  // Gestures run in real time, so a loaded machine can miss one. The report lists a retried test.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: process.env.PREVIEW_URL ? undefined : ownServer,
  use: {
    baseURL: process.env.PREVIEW_URL ?? ownServer.url,
    launchOptions: { executablePath: findChromium() },
    viewport: VIEWPORTS[390],
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
};
