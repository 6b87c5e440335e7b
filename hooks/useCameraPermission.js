import { useCameraPermissions } from 'expo-camera';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera on mount. `permission` is null until the user has answered. */
export function useCameraPermission() {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });

  // The user may have granted it in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  return { permission, requestPermission, openSettings: Linking.openSettings };
}
