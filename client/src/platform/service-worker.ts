import { onForeground } from "./foreground";

/** Only an exported build has the worker, and browsers offer one only over HTTPS or on loopback. */
export function registerServiceWorker(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const look = async (): Promise<unknown> =>
    (await navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`)).update();
  const lookForNewVersion = (): void => {
    look().catch((error: unknown) => console.info("Could not look for a new version of the app", error));
  };
  lookForNewVersion();
  // A vet's tab stays open for days, and browsers look by themselves only at a page load.
  onForeground(lookForNewVersion);
}
