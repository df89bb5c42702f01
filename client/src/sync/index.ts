export { flushChanges, startSync, syncNow, useSyncActivity } from "./start-sync";
