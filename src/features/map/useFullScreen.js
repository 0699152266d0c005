import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/**
 * Returns `[isFullScreen, setIsFullScreen]`. Android's back button and losing focus end it, as does
 * a sync that withdraws the map (`hasMap`) and with it the exit button.
 */
export function useFullScreen(hasMap) {
  const navigation = useNavigation();
  const [isRequested, setIsFullScreen] = useState(false);
  const isFullScreen = isRequested && hasMap;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isFullScreen ? { display: 'none' } : undefined });
  }, [isFullScreen, navigation]);

  useFocusEffect(useCallback(() => () => setIsFullScreen(false), []));

  useEffect(() => {
    if (!isFullScreen) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsFullScreen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isFullScreen]);

  return [isFullScreen, setIsFullScreen];
}
