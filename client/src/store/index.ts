export type { Store } from "./create-store";
export { clearStore, closeStore, currentStore, openStore } from "./current-store";
export * from "./hooks";
export type { RefusedChange } from "./outbox";
export type { HeldPet } from "./reads";
export { useStoreQuery } from "./use-store-query";
export { onEachMinute, shownTimeZone, today, useToday } from "./use-today";
