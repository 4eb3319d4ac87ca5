import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

import { useReturnToApp } from './use-return-to-app';

type CameraAccess = 'asking' | 'granted' | 'denied' | 'failed';

async function obtainAccess(): Promise<CameraAccess> {
  const known = await Camera.getCameraPermissionsAsync();
  const answer = known.granted || !known.canAskAgain ? known : await Camera.requestCameraPermissionsAsync();
  return answer.granted ? 'granted' : 'denied';
}

/** Asks for the camera once, and notices when it is granted in the system's settings. */
export function useCameraAccess(): { access: CameraAccess; retry: () => void; fail: () => void } {
  const [access, setAccess] = useState<CameraAccess>('asking');
  const fail = (): void => setAccess('failed');

  useEffect(() => {
    if (access === 'asking') obtainAccess().then(setAccess, fail);
  }, [access]);

  // Only looks: Android's own question ends with a return to the app, so asking here would loop.
  useReturnToApp(() => {
    if (access === 'denied')
      Camera.getCameraPermissionsAsync().then((now) => now.granted && setAccess('granted'), fail);
  });

  return { access, retry: () => setAccess('asking'), fail };
}
