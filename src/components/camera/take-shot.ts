import type { CameraView } from 'expo-camera';

// Close to lossless, since every shot is encoded once more. A browser would otherwise make a PNG.
const SHOT = { quality: 0.92, imageType: 'jpg' } as const;
const FIRST_FRAME = { tries: 100, pauseMs: 50 };

/** The picture's URI, or null. A browser reports ready before its first frame, so an early shot waits for that. */
export async function takeShot(camera: CameraView, tries = FIRST_FRAME.tries): Promise<string | null> {
  try {
    return (await camera.takePictureAsync({ ...SHOT })).uri;
  } catch (error) {
    if (tries === 0 || (error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY') return null;
    await new Promise((resolve) => setTimeout(resolve, FIRST_FRAME.pauseMs));
    return takeShot(camera, tries - 1);
  }
}
