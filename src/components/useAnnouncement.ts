import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** iOS has no live regions, so VoiceOver is told directly. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
