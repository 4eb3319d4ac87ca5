import type { PhotoRef } from '@domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { pickPictures, recoverPickedPictures } from '@/lib/device/picker';
import { discardScratch } from '@/lib/device/scratch';

import { type IntakeFailure, usePhotoIntake } from './use-photo-intake';
import { notePickedFromLibrary } from './use-save-to-library';

export type PickFailure = IntakeFailure | 'too_many' | 'picker_failed';

interface PickerOptions {
  recordId: string;
  /** How many more photos the record can take. */
  room: number;
  onAdd: (photo: PhotoRef) => void;
  onFailure: (failure: PickFailure) => void;
}

/** `arriving` counts the chosen pictures that are not yet stored. */
export function useLibraryPicker(options: PickerOptions): { pick: () => void; arriving: number } {
  const { recordId, room, onAdd, onFailure } = options;
  const [arriving, setArriving] = useState(0);
  const takeIn = usePhotoIntake((photo) => {
    notePickedFromLibrary(photo);
    onAdd(photo);
  });

  const receive = async (uris: string[]): Promise<void> => {
    // Browsers, and the file chooser of older Android versions, ignore the limit.
    if (uris.length > room) onFailure('too_many');
    uris.slice(room).forEach(discardScratch);
    const fitting = uris.slice(0, room);
    // One at a time, to hold one decoded picture in memory.
    for (const [index, uri] of fitting.entries()) {
      setArriving(fitting.length - index);
      const failure = await takeIn(uri);
      if (failure) onFailure(failure);
    }
    setArriving(0);
  };
  const receiveFrom = (picking: Promise<string[]>): void =>
    void picking.then(receive, () => onFailure('picker_failed'));

  const recover = useEffectEvent(receiveFrom);
  useEffect(() => recover(recoverPickedPictures(recordId)), [recordId]);

  return { pick: () => receiveFrom(pickPictures(recordId, room)), arriving };
}
