import type { Consultation } from "@senior-pet-care/core";
import { queryOptions, QueryObserver, type UseQueryOptions } from "@tanstack/react-query";
import { queryClient } from "@/api";
import { clearNotice, showNotice } from "@/platform/calls/notices";
import type { Store } from "@/store";
import type { Lobby } from "../call-types";
import { consultationsApi } from "../services";
import { belongsInHistory, historyHref, historyPreference, mergeHistory, unreadNotesPreference } from "./history";

const NOTICE_ID = "consult-note";

async function keep(store: Store, incoming: Consultation[]): Promise<void> {
  const { history, newNotes } = mergeHistory(store.preference(historyPreference), incoming, Date.now());
  const saves = [store.setPreference(historyPreference, history)];
  const [newest] = newNotes;
  if (newest) {
    const fresh = newNotes.map(({ id, petId, petName, vetName }) => ({ id, petId, petName, vetName }));
    const older = store.preference(unreadNotesPreference).filter(({ id }) => !fresh.some((note) => note.id === id));
    saves.push(store.setPreference(unreadNotesPreference, [...fresh, ...older]));
    void showNotice({
      id: NOTICE_ID,
      title: "Your vet's note is ready",
      body: "Tap to read it",
      href: historyHref(newest),
    });
  }
  await Promise.all(saves);
}

/** Refreshes the kept history. Screens read that, and use this only to say how the refresh is going. */
export function historyRefresh(store: Store): UseQueryOptions<null, Error, null, string[]> {
  return queryOptions({
    queryKey: ["consult-history"],
    queryFn: async ({ signal }) => {
      const consultations = await consultationsApi.list();
      // A sign-out has closed the store meanwhile.
      if (!signal.aborted) await keep(store, consultations);
      return null;
    },
  });
}

export async function markNotesRead(store: Store, ids: string[]): Promise<void> {
  const unread = store.preference(unreadNotesPreference);
  const left = unread.filter(({ id }) => !ids.includes(id));
  if (left.length === unread.length) return;
  if (left.length === 0) void clearNotice(NOTICE_ID);
  await store.setPreference(unreadNotesPreference, left);
}

/** Keeps an owner's history on the device, and tells them of each note, also one that came while they were away. */
export function followNotes(lobby: Lobby, store: Store): () => void {
  const refresh = new QueryObserver(queryClient, historyRefresh(store));
  const stops = [
    refresh.subscribe(() => {}),
    lobby.store.subscribe((now, before) => now.connected && !before.connected && void refresh.refetch()),
    lobby.onConsultation((consultation) => {
      if (!belongsInHistory(consultation)) return;
      if (store.preference(historyPreference)) void keep(store, [consultation]);
      else void refresh.refetch();
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    void clearNotice(NOTICE_ID);
  };
}
