/** In Chromium, netinfo follows estimates of the link's speed and not these events. */
export function watchNetwork(report: (network: string | null) => void): void {
  const update = (): void => report(navigator.onLine ? "browser" : null);
  window.addEventListener("online", update);
  window.addEventListener("offline", update);
  update();
}
