export { useIsAwaitingFirstPull, useLastCheckedMs } from "./hooks";
export {
  flushChanges,
  followChanges,
  INVITATIONS_KEY,
  startSync,
  syncHouseholds,
  syncOnce,
  useSyncActivity,
} from "./start-sync";
