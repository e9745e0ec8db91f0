import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak each new message. aria-live does so only on Android. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
