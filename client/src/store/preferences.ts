import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "./database";

/** A setting that stays on this device, with this account. The feature that uses it declares it. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Read when nothing is stored, or what is stored no longer fits the schema. */
  fallback: Value;
}

export function definePreference<Value>(
  key: string,
  schema: z.ZodType<Value>,
  fallback: NoInfer<Value>,
): Preference<Value> {
  return { key, schema, fallback };
}

export interface Preferences {
  /** Immediate: preferences are held in memory. */
  preference<Value>(preference: Preference<Value>): Value;
  /** Reads give the new value at once. If it cannot be saved, the promise rejects and the old value returns. */
  setPreference<Value>(preference: Preference<Value>, value: Value): Promise<void>;
  /** Each key's JSON text; subscribe to it to hear of changes. */
  preferenceTexts: StoreApi<Record<string, string | undefined>>;
}

const lastDecoded = new WeakMap<Preference<unknown>, { text: string; value: unknown }>();

/** Every reader of one text gets the same value, so none may change it. */
export function decodePreference<Value>(preference: Preference<Value>, text: string | undefined): Value {
  if (text === undefined) return preference.fallback;
  const last = lastDecoded.get(preference);
  if (last?.text === text) return last.value as Value;
  const parsed = preference.schema.safeParse(JSON.parse(text));
  const value = parsed.success ? parsed.data : preference.fallback;
  lastDecoded.set(preference, { text, value });
  return value;
}

export async function loadPreferences({ read, write }: Database): Promise<Preferences> {
  const rows = await read((sql) => sql.all<{ key: string; value: string }>("SELECT key, value FROM preferences", []));
  const saved: Record<string, string | undefined> = Object.fromEntries(rows.map((row) => [row.key, row.value]));
  const texts = createStore(() => ({ ...saved }));

  return {
    preferenceTexts: texts,
    preference: (preference) => decodePreference(preference, texts.getState()[preference.key]),
    async setPreference({ key }, value) {
      const text = JSON.stringify(value);
      if (text === saved[key] && text === texts.getState()[key]) return;
      texts.setState({ [key]: text });
      try {
        await write((tx) => tx.run("REPLACE INTO preferences VALUES (?, ?)", [key, text]));
        saved[key] = text;
      } catch (error) {
        if (texts.getState()[key] === text) texts.setState({ [key]: saved[key] });
        throw error;
      }
    },
  };
}
