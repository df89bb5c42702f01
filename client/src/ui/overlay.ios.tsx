import { useLayoutEffect, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { OverlayProps } from "./overlay-props";

/**
 * iOS refuses React Native's Modal while another, or the photo picker, is open, and it is never tried again. A question
 * or a vet's referral must show all the same, so this is a view on top of the window.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  // The keyboard of a field underneath would cover it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        className="flex-1"
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onClose}
        // Touches follow React's tree, so they would otherwise reach the control that holds the overlay.
        onStartShouldSetResponder={() => true}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
