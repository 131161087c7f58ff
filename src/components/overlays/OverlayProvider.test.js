import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createI18n } from '../../modules/i18n/createI18n';
import { Button } from '../Button';
import { OverlayProvider } from './OverlayProvider';
import { useOverlays } from './useOverlays';

const CONFIRMATION = { title: 'Delete?', confirmLabel: 'Delete' };

/** Renders a button that calls `showOverlay(overlays)`, presses it, and returns the result's spy. */
async function openOverlay(showOverlay) {
  const onResult = jest.fn();
  function Trigger() {
    const overlays = useOverlays();
    return <Button label="Open" onPress={async () => onResult(await showOverlay(overlays))} />;
  }
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={createI18n('en')}>
        <OverlayProvider>
          <Trigger />
        </OverlayProvider>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  await pressButton('Open');
  return onResult;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('an open sheet hides the screen from screen readers', async () => {
  await openOverlay(({ showActionSheet }) => showActionSheet({ title: 'Actions', actions: [] }));

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('an open sheet takes screen reader focus', async () => {
  await openOverlay(({ showActionSheet }) => showActionSheet({ title: 'Actions', actions: [] }));

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    ),
  );
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation with %s', async (name, expectedResult) => {
  const onResult = await openOverlay(({ showConfirmation }) => showConfirmation(CONFIRMATION));

  await pressButton(name);

  expect(onResult).toHaveBeenCalledWith(expectedResult);
});

test('the Android back button dismisses the top overlay', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onResult = await openOverlay(({ showConfirmation }) => showConfirmation(CONFIRMATION));
  const [, handleBack] = addListener.mock.lastCall;

  await act(async () => handleBack());

  expect(onResult).toHaveBeenCalledWith(false);
  platform.restore();
});

test('a toast is announced', async () => {
  await openOverlay(({ showToast }) => showToast({ message: 'Saved' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
