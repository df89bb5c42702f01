export { flushChanges, startSync, syncNow, useSyncActivity } from "./start-sync";
export { useIsAwaitingFirstPull } from "./use-first-pull";
