import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message when it appears. The alert role does that in a browser, but not on phones. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
