import { File, Paths } from 'expo-file-system';
import { getMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import { discardScratch } from './scratch';

const WRITE_ONLY = true;

export const askToSaveToLibrary = async (): Promise<boolean> => (await requestPermissionsAsync(WRITE_ONLY, [])).granted;

/** True only after a real refusal, here or in the system's settings. Never having been asked is not one. */
export async function isLibraryDenied(): Promise<boolean> {
  const answers = await Promise.all([getMediaLibraryPermissionsAsync(), getPermissionsAsync(WRITE_ONLY, [])]);
  return answers.some(({ status }) => status === 'denied') && !answers[0].granted;
}

export async function saveToLibrary(uri: string, fileName: string): Promise<void> {
  // Copied before the first await: a sync may delete the original while the library is still reading.
  const copy = new File(Paths.cache, fileName);
  new File(uri).copySync(copy, { overwrite: true });
  try {
    await Asset.create(copy.uri);
  } finally {
    discardScratch(copy.uri);
  }
}
