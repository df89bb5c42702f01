/** Two taps this close in time and place are one double tap. The radius is half of a touch target. */
export const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_RADIUS = 24;
