import { isOpen } from "@senior-pet-care/core";
import { QueryObserver } from "@tanstack/react-query";
import { queryClient } from "@/api";
import type { Store } from "@/store";
import type { CallSession, CallView, Lobby } from "../call-types";
import { briefKey, briefQuery, forgetOwner, refreshVetRecords } from "./vet-queries";

/** Keeps what a vet has on screen equal to the server, and holds the pet's record for just as long as its call lasts. */
export function followVetRecords(lobby: Lobby, session: CallSession, store: Store): () => void {
  let held: { id: string; release(): void } | null = null;

  // The panel reads the record. This observer only keeps it while the panel is hidden, in case the server is down then.
  function holdBrief({ call }: CallView): void {
    const id = call.phase === "live" ? call.consultation.id : null;
    if (id === (held?.id ?? null)) return;
    held?.release();
    const observer = id && new QueryObserver(queryClient, { ...briefQuery(id, session), enabled: false });
    held = observer ? { id, release: observer.subscribe(() => {}) } : null;
  }

  const stops = [
    session.store.subscribe(holdBrief),
    lobby.onFrame((frame) => {
      if (frame.type === "ready") refreshVetRecords();
      if (frame.type === "call:record")
        void queryClient.invalidateQueries({ queryKey: briefKey(frame.consultationId) });
    }),
    lobby.onConsultation((consultation) => {
      if (consultation.ownerId === null) void forgetOwner(store, consultation);
      if (!isOpen(consultation.status)) refreshVetRecords();
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    held?.release();
  };
}
