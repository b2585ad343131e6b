import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has the screen reader speak `message` when it appears or changes on the focused screen. */
export function useAnnouncement(message: string | null | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) announceMessage(message);
  }, [message, isFocused]);
}
