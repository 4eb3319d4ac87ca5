import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { RecordsView } from '@/stores/records/types';

import { usePhone, useRecords } from './use-phone';

/** The records as of the last time this screen was in front: tabs stay mounted, and must not slow a save. */
export function useFocusedView(): RecordsView {
  const focused = useIsFocused();
  const latest = useRecords((records) => (focused ? records.view : null));
  const [shown, setShown] = useState(usePhone().records.getState().view);
  if (latest && latest !== shown) setShown(latest);
  return latest ?? shown;
}
