import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { onAppActive } from '../../services/app-state';

export interface CameraAccess {
  status: 'asking' | 'granted' | 'denied';
  /** False once the system will no longer show its question, and only Settings can allow it. */
  canAskAgain: boolean;
  ask: () => void;
}

/** Asks for the camera as the screen opens, and looks again after a visit to Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, request, check] = useCameraPermissions({ request: true });
  useEffect(() => {
    return onAppActive(check);
  }, [check]);

  const answer = permission?.granted ? 'granted' : 'denied';
  return {
    status: permission ? answer : 'asking',
    canAskAgain: permission?.canAskAgain ?? true,
    ask: () => void request(),
  };
}
