import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { createI18n } from '../modules/i18n/createI18n';
import { Stepper } from './Stepper';

test('announces the new value', async () => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <Stepper label="quantity" value={2} onChange={() => {}} />
    </I18nextProvider>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('3');
});
