import { screen } from '@testing-library/react-native';
import { openGalleryPhoto, tapPhoto } from '../pickerSteps';
import { renderApp } from '../renderApp';

test('Acceptance check 2: sampling pure red shows its values and ascending results', async () => {
  const app = await renderApp({ tab: 'Picker' });
  await openGalleryPhoto(app, { hex: '#FF0000' });

  await tapPhoto();

  expect(await screen.findByRole('heading', { name: '#FF0000' })).toBeOnTheScreen();
  expect(screen.getByText('RGB 255, 0, 0')).toBeOnTheScreen();
  const deltaEs = screen.getAllByText(/^\d+\.\d\d$/).map(text => Number(text.props.children));
  expect(deltaEs).toHaveLength(20);
  expect(deltaEs).toEqual([...deltaEs].sort((first, second) => first - second));
});

test('Acceptance check 11: a denied camera is explained, and Gallery still works', async () => {
  const app = await renderApp({ tab: 'Picker' });
  app.services.controls.setDeviceState({ isCameraDenied: true });

  await app.user.press(screen.getByRole('button', { name: 'Camera' }));

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await openGalleryPhoto(app, { hex: '#FF0000' });
  expect(screen.getByRole('img', { name: 'Reference photo' })).toBeOnTheScreen();
});
