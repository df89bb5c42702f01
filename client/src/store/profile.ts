import { profileSchema, rowOf, type Profile } from "@senior-pet-care/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "./database";
import { findRecord } from "./stored-records";

export type ProfileFields = Omit<Profile, "id" | "updatedAt">;

export const EMPTY_PROFILE: ProfileFields = profileSchema.omit({ id: true, updatedAt: true }).parse({});

/** The user's own profile is held in memory, so that no form ever opens in the wrong unit. */
export async function loadProfile({ read, subscribe }: Database, userId: string): Promise<StoreApi<ProfileFields>> {
  async function readProfile(): Promise<ProfileFields> {
    const record = await read((sql) => findRecord(sql, { kind: "profiles", key: userId }));
    return (record && rowOf(record)) ?? EMPTY_PROFILE;
  }
  const loaded = await readProfile();
  const profile = createStore(() => loaded);
  subscribe(({ topics }) => {
    if (topics.has("profiles")) readProfile().then((next) => profile.setState(next, true), console.warn);
  });
  return profile;
}
