import type { GestureResponderEvent } from "react-native";
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from "./double-tap";

let last = { x: 0, y: 0, atMs: -Infinity };

/**
 * Makes a press handler ignore the second half of a double tap, whichever control took the first. So that tap never
 * lands on what has taken a button's place.
 */
export function oncePerTap(onPress: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    const { pageX: x = 0, pageY: y = 0, timestamp: atMs = 0 } = event?.nativeEvent ?? {};
    // A screen reader's or a keyboard's press has no place on the screen.
    if (x > 0 || y > 0) {
      if (atMs - last.atMs < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_RADIUS) return;
      last = { x, y, atMs };
    }
    onPress();
  };
}
