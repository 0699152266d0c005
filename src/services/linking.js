import { Linking } from 'react-native';

export function createLinking() {
  return {
    /** Rejects if no app handles `url`. */
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
