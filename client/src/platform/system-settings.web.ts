/** A page cannot open its browser's settings. */
export const openSystemSettings: (() => Promise<void>) | null = null;
export const openDateSettings: (() => Promise<void>) | null = null;
