import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

async function openAbout() {
  const app = await renderApp({ tab: 'Settings' });
  await app.user.press(screen.getByRole('button', { name: 'About Paintloupe' }));
  return app;
}

async function openLicense(name) {
  const app = await openAbout();
  await app.user.press(screen.getByRole('button', { name: 'Licences' }));
  await app.user.press(screen.getByText(name));
  return app;
}

test('About shows the privacy statement and the trademark notice', async () => {
  await openAbout();

  expect(screen.getByText(/collects no data/)).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with/)).toBeOnTheScreen();
});

test.each([
  ['WarHub catalog', /Copyright \(c\) 2026 WarHub/],
  ['miniature-paints', /Permission is hereby granted/],
  ['Inter', /The Inter Project Authors/],
  ['react-native', /Meta Platforms/],
  ['Skia', /BSD-3-Clause/],
])('the notice of %s is readable in the app', async (name, expectedText) => {
  await openLicense(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a website that cannot be opened gets a message', async () => {
  const { user, services } = await openLicense('WarHub catalog');
  services.links.openUrl.mockRejectedValue(new Error('No activity handles https:'));

  await user.press(screen.getByRole('button', { name: 'Open website' }));

  expect(await screen.findByText('No browser could open the page.')).toBeOnTheScreen();
});
