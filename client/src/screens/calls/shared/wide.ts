/** From this width the screens of a consultation put things side by side. */
export const WIDE_PX = 860;
