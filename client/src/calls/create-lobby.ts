import type { Consultation } from "@senior-pet-care/core";
import { createStore } from "zustand/vanilla";
import { createListeners } from "@/lib/listeners";
import type { ServerSocket } from "@/api/socket";
import type { Lobby, LobbyView } from "./call-types";

export function createLobby(socket: ServerSocket): Lobby {
  const store = createStore<LobbyView>(() => ({ connected: false, vets: null, queue: [], presence: null }));
  const news = createListeners<Consultation>();
  let watchers = 0;
  /** The vet's choice, until the server has confirmed it. */
  let unconfirmed: boolean | null = null;

  socket.onOpenChange((isOpen) => {
    if (!isOpen) return store.setState({ connected: false, vets: null });
    if (watchers > 0) socket.send({ type: "vets:watch", on: true });
    if (unconfirmed !== null) socket.send({ type: "presence", available: unconfirmed });
  });

  socket.onFrame((frame) => {
    if ("consultation" in frame) news.tell(frame.consultation);
    if (frame.type === "ready") store.setState({ connected: true });
    if (frame.type === "vets:update") store.setState({ vets: { online: frame.online, busy: frame.busy } });
    if (frame.type === "queue:update") store.setState({ queue: frame.requests });
    if (frame.type === "presence") {
      if (frame.available === unconfirmed || !frame.verified) unconfirmed = null;
      const { presence, queue } = store.getState();
      const available = unconfirmed ?? frame.available;
      const lapsed = available && (frame.lapsed || (presence?.lapsed ?? false));
      store.setState({ presence: { available, verified: frame.verified, lapsed }, queue: available ? queue : [] });
    }
  });

  return {
    store,
    setAvailable(available) {
      unconfirmed = available;
      socket.send({ type: "presence", available });
      store.setState(({ presence, queue }) => ({
        presence: { available, verified: presence?.verified ?? true, lapsed: false },
        queue: available ? queue : [],
      }));
    },
    dismissLapse: () => store.setState(({ presence }) => ({ presence: presence && { ...presence, lapsed: false } })),
    watchVets() {
      if (watchers++ === 0) socket.send({ type: "vets:watch", on: true });
      return () => {
        if (--watchers === 0) socket.send({ type: "vets:watch", on: false });
      };
    },
    onConsultation: news.add,
    onFrame: socket.onFrame,
  };
}
