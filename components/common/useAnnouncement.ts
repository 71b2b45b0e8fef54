import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers say a message when it appears. A live region would do so only on Android. */
export const useAnnouncement = (message: string | undefined) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
