import type { Notice } from "@/platform/calls/notice-types";

/** Like any notification, it carries no health data. */
export type PushMessage = Pick<Notice, "title" | "body" | "href">;

/** What a push vendor's SDK would be fitted behind. */
export interface PushGateway {
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): () => void;
}

export const LOCAL_PUSH_TOKEN = "local-push-token";

const listeners = new Set<(message: PushMessage) => void>();

/** The stand-in for a local server: its token is fixed, and its messages come from a button in Settings. */
export const localPushGateway: PushGateway = {
  register: async () => LOCAL_PUSH_TOKEN,
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function fireTestPush(): void {
  const message = { title: "Test push", body: "Push messages reach this device", href: "/" };
  listeners.forEach((listener) => listener(message));
}
