import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

/** Shows the keyboard under a view that is scrolled by 100 and ends at 400. Returns `scrollTo`. */
function showKeyboard({ inputBottom, containsInput = true }) {
  const { UNSAFE_getByType } = render(<FormScrollView />);
  const scrollView = Object.assign(UNSAFE_getByType(ScrollView).instance, {
    scrollTop: 100,
    scrollTo: jest.fn(),
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: 400 }),
  });
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom: inputBottom }) });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

test('scrolls a covered input above the keyboard, with a margin', () => {
  expect(showKeyboard({ inputBottom: 450 })).toHaveBeenCalledWith({ y: 182 });
});

test('does not scroll to an input that is visible', () => {
  expect(showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
});

test('does not scroll to the input of another view', () => {
  expect(showKeyboard({ inputBottom: 450, containsInput: false })).not.toHaveBeenCalled();
});
