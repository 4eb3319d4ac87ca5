import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { RecordsView } from '@/stores/records/types';

import { useView } from './use-phone';

/** The records as of the last time this screen was in front: tabs stay mounted, and must not slow a save. */
export function useFocusedView(): RecordsView {
  const latest = useView();
  const focused = useIsFocused();
  const [shown, setShown] = useState(latest);
  if (focused && shown !== latest) setShown(latest);
  return focused ? latest : shown;
}
