import { expect, test } from './support/fixtures';

test('Acceptance check 10: Language and theme persist after a relaunch', async ({ app, page }) => {
  await app.open({ theme: 'light', language: 'en' });
  await app.openTab('settings');
  await app.tap('Dark');
  await app.tap(/^Language/);
  await app.tap('Español');
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();

  await app.relaunch();
  await app.tap('Ajustes');

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toHaveCSS(
    'color',
    'rgb(244, 244, 244)',
  );
  await expect(page.getByRole('tab', { name: 'Oscuro' })).toHaveAttribute('aria-selected', 'true');
});

test('Send feedback opens a mail draft with the app version', async ({ app }) => {
  await app.open();
  await app.openTab('settings');

  await app.tap('Send feedback');

  await expect
    .poll(() => app.openedUrls)
    .toEqual([expect.stringMatching(/^mailto:.*Paintloupe%20\d+\.\d+/)]);
});
