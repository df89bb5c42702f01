import { secureStorage } from "@/platform/storage/secure-storage";
import { serverUrl } from "@/platform/server-url";
import { createApi } from "./create-api";
import { createMemoryVault, createSecureVault } from "./token-vault";

export const server = createApi({
  serverUrl,
  vault: secureStorage ? createSecureVault(secureStorage) : createMemoryVault({ usesCookie: true }),
});

export const { http: api, accessToken, refreshAccessToken } = server;
export type { CodeOutcome } from "./create-api";
export { describeError, Unreachable } from "./errors";
export { queryClient } from "./query-client";
