import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces each new `message`. VoiceOver and TalkBack do not announce `role="alert"` themselves. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
