import { useEffect } from 'react';

import { usePhone, useRecords } from './use-phone';

/** Gets the shop lists ready behind the screen that is showing, after a start and after each whole download. */
export function usePreparedLists(): void {
  const { records } = usePhone();
  const refreshedAt = useRecords((state) => state.lastRefreshedAt);
  useEffect(() => {
    // A timer set within a frame fires once that frame is drawn.
    requestAnimationFrame(() => setTimeout(records.getState().view.prepare));
  }, [records, refreshedAt]);
}
