const LOCK_NAME = "senior-pet-care-storage";

// A reload can ask before the page that it replaces has let go, which is no reason to alarm anyone.
const REPORT_AFTER_MS = 1000;

let acquired: Promise<void> | undefined;

/**
 * Resolves once no other tab uses the databases, and calls `onWait` if that takes a while. SQLite's worker keeps
 * every file open for as long as its page lives, so the lock is never released.
 */
export async function acquireStorage(onWait: () => void): Promise<void> {
  acquired ??= new Promise((resolve, reject) => {
    navigator.locks.request(LOCK_NAME, () => new Promise<never>(() => resolve())).catch(reject);
  });
  const timer = setTimeout(onWait, REPORT_AFTER_MS);
  await acquired.finally(() => clearTimeout(timer));
}
