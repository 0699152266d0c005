import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../../components/ServicesProvider';

/** The camera picture. The camera runs only while the screen is focused and in the foreground. */
export function ScannerCamera(props) {
  const { appState, camera } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(appState.subscribe, appState.getIsActive);

  return <camera.ScannerView isActive={isFocused && isInForeground} {...props} />;
}
