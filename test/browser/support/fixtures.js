import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './createAppDriver';

function isExternalUrl(url, baseURL) {
  return /^(https?|wss?):/.test(url) && new URL(url).host !== new URL(baseURL).host;
}

export const test = baseTest.extend({
  /** Defaults for every `app.open` of a test or a project. */
  appOptions: [{}, { option: true }],

  /** Fails the test on a page error, a console error, or a request to another origin. */
  pageProblems: [
    async ({ page, baseURL }, provide) => {
      const problems = [];
      function recordExternalRequest(request) {
        if (isExternalUrl(request.url(), baseURL)) problems.push(`Request to ${request.url()}`);
      }
      page.on('request', recordExternalRequest);
      page.on('websocket', recordExternalRequest);
      page.on('pageerror', error => problems.push(`Page error: ${error.stack}`));
      page.on('console', message => {
        if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
      });

      await provide(problems);

      expect([...new Set(problems)]).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, appOptions }, provide) => {
    await provide(await createAppDriver(page, appOptions));
  },
});

export { expect };
