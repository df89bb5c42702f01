import { getRandomValues, randomUUID } from "expo-crypto";
import { nanoid } from "nanoid";

// nanoid reads this global, which Hermes lacks.
if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });

/** For rows that the server stores. */
export function newUuid(): string {
  return randomUUID();
}

/** For ids that stay on the client. */
export function newLocalId(): string {
  return nanoid();
}
