import { join } from "node:path";
import { entryOf, isDated, RECORD_KINDS, type RecordKind } from "@senior-pet-care/core";
import type { Store } from "../create-store";
import { ALL_DAYS } from "./drafts";

export const FIXTURES = join(__dirname, "released");

/** Every row, by kind, in key order. */
export async function contentsOf(store: Store) {
  const contents = {} as Record<RecordKind, Record<string, unknown>[]>;
  for (const kind of RECORD_KINDS) {
    const { key } = entryOf(kind);
    const rows = await (isDated(kind) ? store.days(kind, ALL_DAYS) : store.all(kind as "pets"));
    const keyOf = (row: Record<string, unknown>) => key.map((name) => row[name]).join("/");
    contents[kind] = (rows as Record<string, unknown>[]).sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  }
  return contents;
}

export async function everythingIn(store: Store) {
  return {
    ...(await contentsOf(store)),
    waiting: await store.nextBatch(""),
    refused: await store.refusedChanges(),
    households: await store.households(),
  };
}
