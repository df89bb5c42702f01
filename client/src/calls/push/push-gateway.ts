import { createListeners } from "@/lib/listeners";
import type { CallNotification } from "@/platform/calls/notification-types";

/** Like any notification, it carries no health data. */
export type PushMessage = Pick<CallNotification, "title" | "body" | "href">;

/** What a push vendor's SDK would be fitted behind. */
export interface PushGateway {
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): () => void;
}

const LOCAL_PUSH_TOKEN = "local-push-token";

const messages = createListeners<PushMessage>();

/** The stand-in for a local server: its token is fixed, and its messages come from a button in Settings. */
export const localPushGateway: PushGateway = {
  register: async () => LOCAL_PUSH_TOKEN,
  onMessage: messages.add,
};

export function fireTestPush(): void {
  messages.tell({ title: "Test push", body: "Push messages reach this device", href: "/" });
}
