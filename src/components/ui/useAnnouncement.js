import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has a tablet's screen reader say an error when it appears; iOS ignores `role="alert"`.
 * @param {string | null | undefined | false} text
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
