import { randomUUID } from "node:crypto";
import { createStore, type Store } from "../create-store";
import { openNodeDriver } from "./node-driver";

export function openTestStore({ now = Date.now, path }: { now?: () => number; path?: string } = {}): Promise<Store> {
  return createStore({ driver: openNodeDriver(path), now, newUuid: randomUUID, newLocalId: randomUUID });
}
