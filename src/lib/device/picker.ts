import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { pickingFor, setPickingFor } from './picker-marker';

/** Opens the system picker, which needs no permission. Gives scratch URIs; none when cancelled. */
export async function pickPictures(recordId: string, limit: number): Promise<string[]> {
  setPickingFor(recordId);
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: limit,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  } finally {
    setPickingFor(null);
  }
}

/** What was picked for this record while Android had killed the app. */
export async function recoverPickedPictures(recordId: string): Promise<string[]> {
  if (pickingFor() !== recordId) return [];
  setPickingFor(null);
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets?.map(({ uri }) => uri)) || [];
}
