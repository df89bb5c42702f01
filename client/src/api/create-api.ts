import {
  accountStatusSchema,
  isRefusal,
  Refusal,
  type ServerInfo,
  serverInfoSchema,
  signInSchema,
  type User,
} from "@senior-pet-care/core";
import axios, { type AxiosInstance, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { createListeners } from "@/lib/listeners";
import { createHttp, withinDeadline } from "./http";
import type { TokenVault } from "./token-vault";

/** One stretch of being signed in. A request belongs to the one it began in, and never goes out as the next user. */
interface Session {
  userId: string;
  refreshing?: Promise<string>;
}

export type SignInEvent =
  { type: "refreshed"; user: User } | { type: "refused"; userId: string; accountDeleted: boolean };

/** "already-sent": the server sends no more codes for now, and the newest in the mailbox works. */
export type CodeOutcome = "sent" | "already-sent";

export interface Api {
  /** Sends the access token, and on its expiry refreshes and retries once. Throws `Refusal` or `Unreachable`. */
  http: AxiosInstance;
  accessToken(): Promise<string>;
  /** Callers that ask together share one request. */
  refreshAccessToken(): Promise<string>;
  serverInfo(): Promise<ServerInfo>;
  requestCode(email: string): Promise<CodeOutcome>;
  verify(email: string, code: string, retryKey?: string): Promise<User>;
  /** Needs no sign-in. False for an account that the server merely lacks. */
  wasDeleted(userId: string): Promise<boolean>;
  /** Says whose tokens the device holds; with null, they are no longer used. */
  actAs(userId: string | null): void;
  /** Ends the sign-in on the server, then drops its tokens. */
  revoke(): Promise<void>;
  onSignInEvent(listener: (event: SignInEvent) => void): void;
}

const signedOut = (): Refusal => new Refusal("unauthenticated", "Sign in again to continue.");

export function createApi({ serverUrl, vault }: { serverUrl: string; vault: TokenVault }): Api {
  const open = createHttp(serverUrl);
  const events = createListeners<SignInEvent>();
  let session: Session | null = null;

  async function post(path: string, body: object): Promise<unknown> {
    return (await withinDeadline((signal) => open.post<unknown>(path, body, { signal }))).data;
  }

  function refuse(refused: Session, accountDeleted: boolean): void {
    if (session !== refused) return;
    session = null;
    events.tell({ type: "refused", userId: refused.userId, accountDeleted });
  }

  async function refresh(owner: Session): Promise<string> {
    try {
      const reply = await post("/auth/refresh", { refreshToken: (await vault.read())?.refreshToken });
      const { user, ...tokens } = signInSchema.parse(reply);
      // Tabs share the cookie, so another tab may have put a different account in it.
      if (session !== owner || user.id !== owner.userId) throw signedOut();
      await vault.write({ ...tokens, userId: user.id });
      if (session === owner) events.tell({ type: "refreshed", user });
      return tokens.accessToken;
    } catch (error) {
      if (isRefusal(error, "unauthenticated")) refuse(owner, false);
      if (isRefusal(error, "account-deleted")) refuse(owner, true);
      throw error;
    } finally {
      owner.refreshing = undefined;
    }
  }

  /** The held token, or a new one if this user has none or it is the `expired` one. */
  async function tokenFor(owner: Session | null, expired?: string): Promise<string> {
    const held = await vault.read();
    if (!owner || owner !== session) throw signedOut();
    if (held?.userId === owner.userId && held.accessToken !== expired && !owner.refreshing) return held.accessToken;
    return (owner.refreshing ??= refresh(owner));
  }

  async function sendSignedIn(config: InternalAxiosRequestConfig, signal: AbortSignal): Promise<AxiosResponse> {
    const owner = session;
    const { method, url, params, data, responseType, onUploadProgress } = config as Omit<
      typeof config,
      "params" | "data"
    > & { params?: unknown; data?: unknown };
    const request = { method, url, params, data, responseType, onUploadProgress, signal };
    const type = ArrayBuffer.isView(data) && { "Content-Type": "application/octet-stream" };
    const send = (token: string): Promise<AxiosResponse> =>
      open.request({ ...request, headers: { Authorization: `Bearer ${token}`, ...type } });
    try {
      const token = await tokenFor(owner);
      return await send(token).catch(async (error: unknown) => {
        if (!isRefusal(error, "unauthenticated")) throw error;
        return send(await tokenFor(owner, token));
      });
    } catch (error) {
      if (owner && isRefusal(error, "account-deleted")) refuse(owner, true);
      throw error;
    }
  }

  return {
    // Bodies pass through as they are: `open` encodes and decodes them.
    http: axios.create({
      adapter: (config) => withinDeadline((signal) => sendSignedIn(config, signal), config),
      transformRequest: [],
      transformResponse: [],
    }),
    accessToken: () => tokenFor(session),
    refreshAccessToken: async () => tokenFor(session, (await vault.read())?.accessToken),
    serverInfo: async () => {
      const { data } = await withinDeadline((signal) => open.get<unknown>("/info", { signal }));
      return serverInfoSchema.parse(data);
    },
    requestCode: async (email) => {
      try {
        await post("/auth/request-code", { email });
        return "sent";
      } catch (error) {
        if (isRefusal(error, "too-fast") && error.field === "email") return "already-sent";
        throw error;
      }
    },
    verify: async (email, code, retryKey) => {
      const reply = await post("/auth/verify", { email, code, retryKey, refreshCookie: vault.usesCookie });
      const { user, ...tokens } = signInSchema.parse(reply);
      session = null;
      await vault.write({ ...tokens, userId: user.id });
      session = { userId: user.id };
      return user;
    },
    wasDeleted: async (userId) => accountStatusSchema.parse(await post("/auth/account-status", { userId })).deleted,
    actAs: (userId) => {
      if (userId !== session?.userId) session = userId ? { userId } : null;
    },
    revoke: async () => {
      await post("/auth/sign-out", { refreshToken: (await vault.read())?.refreshToken });
      await vault.write(null);
    },
    onSignInEvent: events.add,
  };
}
