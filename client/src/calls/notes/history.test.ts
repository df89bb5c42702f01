import type { Consultation } from "@senior-pet-care/core";
import { expect, test } from "vitest";
import { mergeHistory } from "./history";

const NOW_MS = Date.parse("2026-06-10T09:00:00Z");
const call = (id: string, day: string, change: Partial<Consultation> = {}) =>
  ({
    id,
    status: "ended",
    requestedAt: `${day}T08:00:00Z`,
    acceptedAt: `${day}T08:01:00Z`,
    notedAt: null,
    ...change,
  }) as Consultation;
const noted = (id: string, day: string) => call(id, day, { notedAt: `${day}T08:30:00Z` });
const ids = (consultations: Consultation[]) => consultations.map(({ id }) => id);

test("history holds the calls that a vet took, newest first", () => {
  const incoming = [
    call("older", "2026-05-01"),
    call("unanswered", "2026-05-02", { status: "expired", acceptedAt: null }),
    call("dropped", "2026-05-03", { status: "failed" }),
    call("running", "2026-06-10", { status: "active" }),
  ];
  expect(ids(mergeHistory([], incoming, NOW_MS).history)).toEqual(["dropped", "older"]);
});

test("a note that came while the owner was away is news once, however long ago", () => {
  const first = mergeHistory([call("a", "2026-03-01")], [noted("a", "2026-03-01")], NOW_MS);
  expect(ids(first.newNotes)).toEqual(["a"]);
  expect(mergeHistory(first.history, [noted("a", "2026-03-01")], NOW_MS).newNotes).toEqual([]);
});

test("a new device announces only recent notes", () => {
  const { history, newNotes } = mergeHistory(null, [noted("old", "2026-03-01"), noted("new", "2026-06-09")], NOW_MS);
  expect([ids(history), ids(newNotes)]).toEqual([["new", "old"], ["new"]]);
});

test("a late list does not take a note back", () => {
  const kept = [noted("a", "2026-06-10")];
  expect(mergeHistory(kept, [call("a", "2026-06-10")], NOW_MS).history).toEqual(kept);
});

test("a correction and a referral are each news once, and a late list takes neither back", () => {
  const kept = [noted("a", "2026-06-10")];
  const later = call("a", "2026-06-10", { notedAt: "2026-06-10T08:40:00Z", referredAt: "2026-06-10T08:41:00Z" });
  const { history, newNotes, newReferrals } = mergeHistory(kept, [later], NOW_MS);
  expect([ids(newNotes), ids(newReferrals)]).toEqual([["a"], ["a"]]);
  const late = { ...later, referredAt: null };
  expect(mergeHistory(history, [late, later], NOW_MS)).toEqual({ history, newNotes: [], newReferrals: [] });
});

test("an unanswered request goes once its messages have gone with their carer's account", () => {
  const request = call("a", "2026-06-10", { status: "expired", acceptedAt: null, reason: "Worry", messageCount: 1 });
  expect(mergeHistory([request], [{ ...request, reason: null, messageCount: 0 }], NOW_MS).history).toEqual([]);
  expect(mergeHistory([request], [{ ...request, status: "requested" }], NOW_MS).history).toEqual([request]);
});
