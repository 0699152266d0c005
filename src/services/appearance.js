import { Appearance } from 'react-native';

export function createAppearance() {
  return {
    /** Sets the keyboard, switches and system sheets to 'system', 'light' or 'dark'. */
    setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
