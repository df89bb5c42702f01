import type { ReactNode } from "react";

export interface OverlayProps {
  label: string;
  /** Called by Escape, Android's Back and VoiceOver's scrub. */
  onClose: () => void;
  /** The screen shows through wherever the content lets it. */
  transparent?: boolean;
  children: ReactNode;
}
