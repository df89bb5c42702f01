export { useIsAwaitingFirstPull, useLastCheckedMs } from "./hooks";
export { flushChanges, followChanges, startSync, syncOnce, useSyncActivity } from "./start-sync";
