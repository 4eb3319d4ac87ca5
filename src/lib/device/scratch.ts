import { File } from 'expo-file-system';

/** Deletes a picture that a device module left in the cache folder. It may be a consent form, or hold a location. */
export function discardScratch(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system purges that folder too, and may have been first.
  }
}
