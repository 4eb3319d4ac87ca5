import { deviceClock } from '@/lib/clock';
import { watchConnectivity } from '@/lib/connectivity';
import { readEnv } from '@/lib/env';
import { newId } from '@/lib/ids';
import { openPhotoFiles } from '@/lib/photo-files/photo-files';
import { openStorage } from '@/lib/storage/open-storage';

import { createPhone, type Phone } from './phone';

/** The phone on the real device. Rejects with `StorageUnavailable` when trying again may help. */
export async function startPhone(): Promise<Phone> {
  const [storage, connectivity] = await Promise.all([openStorage(), watchConnectivity()]);
  return createPhone({ env: readEnv(), storage, files: openPhotoFiles(), clock: deviceClock, connectivity, newId });
}
