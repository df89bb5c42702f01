/** A screen with unsaved changes, as the browser's own Back, Reload and Close see it. */
export interface PageGuard {
  /** False while another screen lies over it. */
  isShown: () => boolean;
  mayLeave: () => Promise<boolean>;
}
