import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has screen readers speak each new non-empty `message`. `aria-live` cannot: iOS has no live
 * regions, and Text ignores the prop.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
