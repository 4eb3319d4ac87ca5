export const PHOTO_COUNT = { min: 1, max: 6 } as const;
export const PHOTO_LONG_EDGE_PX = 1600;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** A picture as the phone knows it: a file there, an object on the server, or both. */
export interface PhotoRef {
  id: string;
  takenAt: string;
  /** A name in the app's photo folder. Not a path: iOS moves that folder on every update. */
  fileName: string | null;
  objectKey: string | null;
}
