import type { ReactElement } from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "./overlay-props";

/** Covers the whole window, and any overlay that is already open. */
export function Overlay({ label, onClose, transparent = false, children }: OverlayProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      transparent={transparent}
      animationType={transparent ? "fade" : "none"}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
