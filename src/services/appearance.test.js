import { Appearance } from 'react-native';
import { createAppearance } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the theme "%s" sets the color scheme "%s"', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createAppearance().setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
