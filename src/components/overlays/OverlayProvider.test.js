import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createI18n } from '../../modules/i18n/createI18n';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { getLastPressedControl } from '../screenReaderFocus';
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

test('dismissing a sheet returns screen reader focus to the control that opened it', async () => {
  await openOverlay(({ showActionSheet }) => showActionSheet({ title: 'Actions', actions: [] }));
  const openingControl = getLastPressedControl();

  await pressButton('Close');

  const isOpeningControlFocused = () =>
    AccessibilityInfo.sendAccessibilityEvent.mock.lastCall?.[0] === openingControl;
  await waitFor(() => expect(isOpeningControlFocused()).toBe(true));
});

describe('a sheet with a form', () => {
  function NameForm() {
    const { control } = useForm({ defaultValues: { name: '' } });
    return <FormTextField control={control} name="name" label="Name" />;
  }

  function openForm() {
    return openOverlay(({ showSheet }) =>
      showSheet({ title: 'Rename', renderContent: () => <NameForm /> }),
    );
  }

  test('closes without a question while it is unedited', async () => {
    const onResult = await openForm();

    await pressButton('Close');

    expect(onResult).toHaveBeenCalledWith(null);
  });

  test('keeps typed text when discarding is declined', async () => {
    await openForm();
    await userEvent.type(screen.getByLabelText('Name'), 'Orks');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Orks');
  });

  test('closes when discarding is confirmed', async () => {
    const onResult = await openForm();
    await userEvent.type(screen.getByLabelText('Name'), 'Orks');

    await pressButton('Close');
    await pressButton('Discard');

    expect(onResult).toHaveBeenCalledWith(null);
  });
});

describe('the Android back button', () => {
  let platform;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener');
  });
  afterEach(() => platform.restore());

  function pressBack() {
    const [, handleBack] = BackHandler.addEventListener.mock.lastCall;
    return act(async () => handleBack());
  }

  test('dismisses the top overlay', async () => {
    const onResult = await openOverlay(({ showConfirmation }) => showConfirmation(CONFIRMATION));

    await pressBack();

    expect(onResult).toHaveBeenCalledWith(false);
  });

  test('does not dismiss a progress dialog', async () => {
    await openOverlay(({ runWithProgress }) =>
      runWithProgress('Saving', () => new Promise(() => {})),
    );

    await pressBack();

    expect(screen.getByText('Saving')).toBeOnTheScreen();
  });
});

test('a toast is announced', async () => {
  await openOverlay(({ showToast }) => showToast({ message: 'Saved' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
