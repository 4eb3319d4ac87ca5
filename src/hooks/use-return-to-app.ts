import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs when the app comes to the front again, from the system's settings for one. */
export function useReturnToApp(onReturn: () => void): void {
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && returned());
    return () => subscription.remove();
  }, []);
}
