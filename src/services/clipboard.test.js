import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copyText sets the clipboard string', () => {
  clipboard.copyText('#FF0000');

  expect(Clipboard.setString).toHaveBeenCalledWith('#FF0000');
});
