/** A phone's app is installed, so it needs no cache of itself. */
export function registerServiceWorker(): void {}
