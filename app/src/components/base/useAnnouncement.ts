import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say a message when it appears; the alert role alone does not. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Says a text each time it changes, as `aria-live` does in a browser but not on a phone's text. */
export function useChangeAnnouncement(text: string): void {
  const said = useRef(text);
  useEffect(() => {
    if (text !== said.current) AccessibilityInfo.announceForAccessibility(text);
    said.current = text;
  }, [text]);
}
