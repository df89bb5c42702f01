export type { Store } from "./create-store";
export { clearStore, closeStore, currentStore, openStore } from "./current-store";
export * from "./hooks";
export type { UnsentRow, RefusedChange } from "./outbox";
export type { HeldPet } from "./reads";
export { householdOf, isShared, ownerNameOf, type EndedCare, type Sharing } from "./sharing";
export * from "./sharing-hooks";
export { useStoreQuery } from "./use-store-query";
export { onEachMinute, shownTimeZone, today, useToday } from "./use-today";
