import { useDeferredValue, type ReactElement, type ReactNode } from "react";

interface ScreenfulProps {
  /** Enough rows to fill a phone's screen. */
  count: number;
  children: ReactElement[];
}

/** Shows the first rows at once and the rest straight after, so that a long list opens as fast as a short one. */
export function Screenful({ count, children }: ScreenfulProps): ReactNode {
  return children.slice(0, useDeferredValue(Infinity, count));
}
