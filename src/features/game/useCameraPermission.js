import { useEffect, useState } from 'react';
import { useServices } from '../../components/ServicesProvider';

/** Returns 'requesting', 'granted' or 'denied'. It prompts at most once per mount. */
export function useCameraPermission() {
  const { appState, camera } = useServices();
  const [permission, setPermission] = useState(() =>
    camera.getHasPermission() ? 'granted' : 'requesting',
  );

  useEffect(() => {
    if (!camera.getHasPermission()) {
      camera.requestPermission().then(
        isGranted => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }
    // The attendee may grant access in the system settings and come back.
    return appState.subscribe(() => camera.getHasPermission() && setPermission('granted'));
  }, [appState, camera]);

  return permission;
}
