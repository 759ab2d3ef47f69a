import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` on phones when it changes. Browsers announce by `role` instead. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
