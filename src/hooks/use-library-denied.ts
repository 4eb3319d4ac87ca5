import { useCallback, useEffect } from 'react';

import { isLibraryDenied } from '@/lib/device/library';

import { usePhone, usePreferences } from './use-phone';
import { useReturnToApp } from './use-return-to-app';

/** The system's answer. The last one is remembered, so that the library button does not flash up and vanish. */
export function useLibraryDenied(): boolean {
  const { preferences } = usePhone();
  const check = useCallback(() => {
    isLibraryDenied().then(
      (libraryDenied) => preferences.setState({ libraryDenied }),
      () => {}, // The last answer stands.
    );
  }, [preferences]);
  useEffect(check, [check]);
  useReturnToApp(check);
  return usePreferences(({ libraryDenied }) => libraryDenied);
}
