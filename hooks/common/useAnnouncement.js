import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has VoiceOver or TalkBack read `message` whenever it changes to a non-empty value. */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
