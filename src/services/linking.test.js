import { Linking } from 'react-native';
import { createLinking } from './linking';

test('openUrl opens the URL without canOpenURL, which needs declared schemes', async () => {
  await createLinking().openUrl('tel:+48123456789');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+48123456789');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(createLinking().openUrl('mailto:a@example.org')).rejects.toThrow('Unable to open');
});

test("openSettings opens the app's system settings", async () => {
  await createLinking().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
