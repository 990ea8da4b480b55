import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/ServicesContext';

/** `permission` is undefined until it is read, and is read again after a visit to the settings. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState();

  useEffect(() => {
    const readPermission = () => camera.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && readPermission(),
    );
    return () => subscription.remove();
  }, [camera]);

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
