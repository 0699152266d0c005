import Clipboard from '@react-native-clipboard/clipboard';
import { createClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copyText puts the text on the clipboard', () => {
  createClipboard().copyText('7KQM2XWD');

  expect(Clipboard.setString).toHaveBeenCalledWith('7KQM2XWD');
});
