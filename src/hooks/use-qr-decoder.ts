import { useEffect, useState } from 'react';

import { loadQrDecoder } from '@/lib/device/qr-decoder';

import { useSyncStatus } from './use-phone';

/** Whether codes can be read; null while that is not known. A browser tries again when it is back online. */
export function useQrDecoder(): boolean | null {
  const online = useSyncStatus((status) => status.online);
  const [loaded, setLoaded] = useState<boolean | null>(null);
  useEffect(() => {
    void loadQrDecoder().then(setLoaded);
  }, [online]);
  return loaded;
}
