export { flushChanges, startSync, useSyncActivity } from "./start-sync";
export { useIsAwaitingFirstPull } from "./use-first-pull";
