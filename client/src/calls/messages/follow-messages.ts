import type { Role } from "@senior-pet-care/core";
import { createStore } from "zustand/vanilla";
import { clearNotification, showNotification } from "@/platform/calls/notifications";
import { systemClock } from "@/platform/clock";
import { isInFront } from "@/platform/foreground";
import { newUuid } from "@/platform/ids";
import type { Store } from "@/store";
import { definePreference } from "@/store/preferences";
import type { CallSession, CallView, Lobby } from "../call-types";
import { createMessenger, type Messenger } from "./create-messenger";
import { forgetPhotos, messagesApi, rememberPhoto } from "./photos";
import { type MessageContent, unreadMessages, unsentSchema } from "./thread";

const NOTIFICATION_ID = "consult-message";

const unsentPreference = definePreference("unsent-messages", unsentSchema.array(), []);

/** Null when signed out. */
export const currentMessenger = createStore<Messenger | null>(() => null);

let forNextRequest: MessageContent[] = [];

/** These go out as soon as the request that is about to be made exists. Each call replaces the last. */
export function sendWithNextRequest(contents: MessageContent[]): void {
  forNextRequest = contents;
}

/** Keeps the current consultation's messages arriving and leaving, whichever screen is open. */
export function followMessages(lobby: Lobby, session: CallSession, store: Store, role: Role): () => void {
  const messenger = createMessenger({
    api: messagesApi,
    clock: systemClock,
    newUuid,
    onFrame: lobby.onFrame,
    kept: store.preference(unsentPreference),
    // If the device cannot keep them, they are still being sent, and still show as unsent.
    keep: (unsent) => void Promise.allSettled([store.setPreference(unsentPreference, unsent)]),
    onStored: (message, { photo }) => photo && rememberPhoto(message, photo.base64),
  });
  let watched: { id: string; stop(): void } | null = null;
  let unreadCount = 0;

  function follow({ call }: CallView, { call: before }: CallView): void {
    const id = "consultation" in call ? call.consultation.id : null;
    if (watched && role === "vet" && (call.phase === "over" || id !== watched.id)) forgetPhotos(watched.id);
    if (id === (watched?.id ?? null)) return;
    const previous = watched;
    watched = id === null ? null : { id, stop: messenger.watch(id) };
    previous?.stop();
    if (id && before.phase === "starting" && before.id === id) {
      for (const content of forNextRequest.splice(0)) messenger.send(id, content);
    }
  }

  function alertIfAway(): void {
    const thread = watched && messenger.threads.getState()[watched.id];
    const count = thread ? unreadMessages(thread, role).length : 0;
    if (count > unreadCount && !isInFront()) {
      void showNotification({
        id: NOTIFICATION_ID,
        title: "New message in your call",
        body: "Tap to read it",
        href: "/call",
      });
    }
    if (count === 0 && unreadCount > 0) void clearNotification(NOTIFICATION_ID);
    unreadCount = count;
  }

  const stops = [session.store.subscribe(follow), messenger.threads.subscribe(alertIfAway)];
  follow(session.store.getState(), session.store.getState());
  currentMessenger.setState(messenger, true);
  return () => {
    stops.forEach((stop) => stop());
    messenger.stop();
    forNextRequest = [];
    currentMessenger.setState(null, true);
    void clearNotification(NOTIFICATION_ID);
  };
}
