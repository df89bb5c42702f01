import { join } from "node:path";
import type { Store } from "../create-store";
import { weightUnitPreference } from "../preferences";
import { ALL_DAYS } from "./drafts";

export const FIXTURES = join(__dirname, "released");

export async function contentsOf(store: Store) {
  return {
    pets: await store.pets(),
    reminders: await store.reminders(),
    logs: await store.logs(ALL_DAYS),
    doses: await store.doses(ALL_DAYS),
  };
}

export async function everythingIn(store: Store) {
  return {
    ...(await contentsOf(store)),
    waiting: await store.nextBatch(),
    refused: await store.refusedChanges(),
    cursor: await store.cursor(),
    weightUnit: store.preference(weightUnitPreference),
  };
}
