import { idField, signInSchema } from "@senior-pet-care/core";
import type { z } from "zod";
import type { SecureStorage } from "@/platform/storage/secure-storage";

const KEY = "tokens";
const tokensSchema = signInSchema.pick({ accessToken: true, refreshToken: true }).extend({ userId: idField });

export type Tokens = z.output<typeof tokensSchema>;

export interface TokenVault {
  /** The refresh token is an HttpOnly cookie, and never passes through here. */
  usesCookie: boolean;
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
}

export function createMemoryVault({ usesCookie = false } = {}): TokenVault {
  let held: Tokens | null = null;
  return {
    usesCookie,
    read: async () => held,
    write: async (tokens) => {
      held = tokens;
    },
  };
}

/** Reads the keychain once. New tokens are usable at once, while they are still being written. */
export function createSecureVault(storage: SecureStorage): TokenVault {
  let held: Tokens | null | undefined;
  return {
    usesCookie: false,
    read: async () => {
      if (held !== undefined) return held;
      const text = await storage.read(KEY);
      if (held === undefined) held = text ? tokensSchema.parse(JSON.parse(text)) : null;
      return held;
    },
    write: (tokens) => {
      held = tokens;
      return tokens ? storage.write(KEY, JSON.stringify(tokens)) : storage.remove(KEY);
    },
  };
}
