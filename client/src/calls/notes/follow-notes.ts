import type { Consultation } from "@senior-pet-care/core";
import { queryOptions, QueryObserver, type UseQueryOptions } from "@tanstack/react-query";
import { queryClient } from "@/api";
import { clearNotification, showNotification } from "@/platform/calls/notifications";
import type { Store } from "@/store";
import type { Lobby } from "../call-types";
import { consultationsApi } from "../services";
import {
  belongsInHistory,
  historyHref,
  historyPreference,
  mergeHistory,
  unreadNotesPreference,
  unreadReferralPreference,
} from "./history";

const NOTIFICATION_ID = "consult-note";
const REFERRAL_NOTIFICATION_ID = "consult-referral";

async function announceNotes(store: Store, notes: Consultation[]): Promise<void> {
  const fresh = notes.map(({ id, petId, petName, vetName, noteVersions }) => ({
    ...{ id, petId, petName, vetName },
    isCorrection: noteVersions.length > 0,
  }));
  const [newest] = fresh;
  if (!newest) return;
  const title = newest.isCorrection ? "Your vet has corrected a note" : "Your vet's note is ready";
  void showNotification({ id: NOTIFICATION_ID, title, body: "Tap to read it", href: historyHref(newest) });
  const older = store.preference(unreadNotesPreference).filter(({ id }) => !fresh.some((note) => note.id === id));
  await store.setPreference(unreadNotesPreference, [...fresh, ...older]);
}

async function announceReferral(store: Store, consultation: Consultation | undefined): Promise<void> {
  if (!consultation?.referredAt) return;
  const { id, petId, petName, vetName, referredAt } = consultation;
  const href = consultation.endedAt ? historyHref(consultation) : "/call";
  void showNotification({
    id: REFERRAL_NOTIFICATION_ID,
    title: "Urgent message from your vet",
    body: "Tap to read it now",
    href,
  });
  await store.setPreference(unreadReferralPreference, { id, petId, petName, vetName, referredAt });
}

export function dismissReferral(store: Store): Promise<void> {
  void clearNotification(REFERRAL_NOTIFICATION_ID);
  return store.setPreference(unreadReferralPreference, null);
}

async function keep(store: Store, incoming: Consultation[]): Promise<void> {
  const { history, newNotes, newReferrals } = mergeHistory(store.preference(historyPreference), incoming, Date.now());
  // The news is stored first: once the history holds it, it is never news again.
  await Promise.all([
    announceReferral(store, newReferrals[0]),
    announceNotes(store, newNotes),
    store.setPreference(historyPreference, history),
  ]);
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
  if (left.length === 0) void clearNotification(NOTIFICATION_ID);
  await store.setPreference(unreadNotesPreference, left);
}

/** A carer's calls leave the device with the household that they were about. */
async function forgetLeftHouseholds(store: Store): Promise<void> {
  const [own, ...shared] = await store.sharing();
  const history = store.preference(historyPreference);
  if (!own?.details || !history) return;
  const left = history
    .filter(({ callerId, ownerId }) => callerId === store.userId && ownerId !== callerId)
    .filter(({ ownerId }) => !shared.some(({ id }) => id === ownerId))
    .map(({ id }) => id);
  const referral = store.preference(unreadReferralPreference);
  await Promise.all([
    markNotesRead(store, left),
    referral && left.includes(referral.id) && dismissReferral(store),
    store.setPreference(
      historyPreference,
      history.filter(({ id }) => !left.includes(id)),
    ),
  ]);
}

/** Keeps an owner's history on the device, and tells them of each note, also one that came while they were away. */
export function followNotes(lobby: Lobby, store: Store): () => void {
  const refresh = new QueryObserver(queryClient, historyRefresh(store));
  const forget = (): void => void forgetLeftHouseholds(store).catch(console.warn);
  forget();
  const stops = [
    store.subscribe(({ topics }) => topics.has("households") && forget()),
    refresh.subscribe(() => {}),
    lobby.store.subscribe((now, before) => now.connected && !before.connected && void refresh.refetch()),
    lobby.onConsultation((consultation) => {
      if (store.preference(historyPreference)) void keep(store, [consultation]);
      else if (belongsInHistory(consultation)) void refresh.refetch();
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    void clearNotification(NOTIFICATION_ID);
    void clearNotification(REFERRAL_NOTIFICATION_ID);
  };
}
