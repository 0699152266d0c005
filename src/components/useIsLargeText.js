import { useWindowDimensions } from 'react-native';
import { LARGE_FONT_SCALE } from '../theme/typography';

export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
