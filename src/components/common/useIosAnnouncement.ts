import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read each new `message`. `aria-live` does the same, but only on Android. */
export function useIosAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message === undefined || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
