import { randomUUID } from "node:crypto";
import { createStore, type Store } from "../create-store";
import { openNodeDriver } from "./node-driver";

export const TEST_USER_ID = "00000000-0000-4000-8000-00000000aaaa";

interface Options {
  now?: () => number;
  path?: string;
  userId?: string;
}

export function openTestStore({ now = Date.now, path, userId = TEST_USER_ID }: Options = {}): Promise<Store> {
  return createStore({ driver: openNodeDriver(path), userId, now, newUuid: randomUUID });
}
