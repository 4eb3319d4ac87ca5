import type { PhotoRef } from '@domain';

import { askToSaveToLibrary, saveToLibrary } from '@/lib/device/library';

import { usePhone, usePreferences } from './use-phone';

const pickedIds = new Set<string>();

/** Keeps a picture from being copied back to where it came from, for as long as the app runs. */
export const notePickedFromLibrary = ({ id }: PhotoRef): void => void pickedIds.add(id);

interface SaveToLibrary {
  enabled: boolean;
  /** False if permission was refused. */
  setEnabled(on: boolean): Promise<boolean>;
  /** For a save's new installation photos, never for consent evidence. A failure changes nothing else. */
  saveAll(photos: PhotoRef[]): void;
}

export function useSaveToLibrary(): SaveToLibrary {
  const { preferences, remote } = usePhone();
  const enabled = usePreferences((chosen) => chosen.saveToLibrary);

  const saveOne = async (photo: PhotoRef): Promise<void> => {
    if (photo.fileName === null || pickedIds.has(photo.id)) return;
    const source = await remote.photoSource(photo);
    if (source && !source.headers) await saveToLibrary(source.uri, photo.fileName);
  };

  return {
    enabled,
    async setEnabled(on) {
      const allowed = !on || (await askToSaveToLibrary().catch(() => false));
      preferences.setState({ saveToLibrary: on && allowed });
      return allowed;
    },
    saveAll(photos) {
      if (preferences.getState().saveToLibrary) void Promise.allSettled(photos.map(saveOne));
    },
  };
}
