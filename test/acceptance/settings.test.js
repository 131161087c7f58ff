import { screen } from '@testing-library/react-native';
import { DARK_COLORS } from '../../src/components/theme/colors';
import { renderApp } from '../renderApp';

test('Acceptance check 10: Language and theme apply from the first screen after a relaunch', async () => {
  const { user, services, unmount } = await renderApp({ tab: 'Settings' });
  await user.press(screen.getByRole('tab', { name: 'Dark' }));
  await user.press(screen.getByRole('button', { name: /Language/ }));
  await user.press(await screen.findByRole('radio', { name: 'Español' }));
  await screen.findByRole('heading', { name: 'Ajustes' });
  unmount();

  await renderApp({ services });

  expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
  expect(screen.getAllByRole('heading')[0]).toHaveStyle({ color: DARK_COLORS.text });
});
