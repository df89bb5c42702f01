import type { GestureResponderEvent } from "react-native";
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from "./double-tap";

function coverBriefly({ clientX, clientY }: MouseEvent): void {
  const cover = document.createElement("div");
  const size = 2 * DOUBLE_TAP_RADIUS;
  cover.style.cssText = `position: fixed; z-index: 100000; cursor: pointer; border-radius: 50%; width: ${size}px;
    height: ${size}px; left: ${clientX - DOUBLE_TAP_RADIUS}px; top: ${clientY - DOUBLE_TAP_RADIUS}px`;
  // A press on it would otherwise take the focus, or select the text beneath.
  cover.addEventListener("mousedown", (event) => event.preventDefault());
  document.body.append(cover);
  // An animation keeps real time, also where the page's timers are slowed.
  cover.animate([], DOUBLE_TAP_MS).addEventListener("finish", () => cover.remove());
}

/**
 * Makes a press handler cover the spot that was tapped for a moment. So the second half of a double tap never lands on
 * what has taken a button's place, even if that is one of the browser's own fields.
 */
export function oncePerTap(onPress: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    const click = event?.nativeEvent;
    // A click that a keyboard or a screen reader makes has a count of 0.
    if (click instanceof MouseEvent && click.detail > 0) coverBriefly(click);
    onPress();
  };
}
