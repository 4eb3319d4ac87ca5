import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { usePhone } from './use-phone';

export function useSyncOnFocus(): void {
  const { sync } = usePhone();
  useFocusEffect(useCallback(() => sync.nudge(), [sync]));
}
