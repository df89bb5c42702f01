import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Phones do not read out `role="alert"` as browsers do, so they are told. In a browser this does nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
