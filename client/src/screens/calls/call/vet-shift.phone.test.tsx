import { randomUUID } from "node:crypto";
import { getCalendars } from "expo-localization";
import { act, screen } from "expo-router/testing-library";
import { historyPreference } from "@/calls/notes/history";
import { consultationsApi } from "@/calls/services";
import { resetPhone } from "@/calls/testing/call-phone";
import { consultation, queueEntry, secondsFromNow, stageCalls } from "@/calls/testing/staged-calls";
import { logDraft } from "@/store/testing/drafts";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { ConsultHistoryScreen } from "../history/consult-history-screen";
import { VetQueueScreen } from "../queue/vet-queue-screen";
import { CallScreen } from "./call-screen";

beforeEach(resetPhone);

test("a vet who cannot be reached is not told that owners can call, or that nobody waits", async () => {
  await signInOnDevice("vet");
  const { lobby } = stageCalls({}, { presence: { available: true, verified: true, lapsed: false } });
  renderScreen(VetQueueScreen);
  await screen.findByText("Nobody is waiting");
  act(() => lobby.store.setState({ connected: false }));
  expect(screen.getByText("Owners cannot call you.")).toBeOnTheScreen();
  expect(screen.queryByText("Nobody is waiting")).toBeNull();
});

test("in a call, a vet sees who else waits, and every time on the phone's own clock", async () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: "UTC", uses24hourClock: false }]);
  const { store } = await signInOnDevice("vet");
  const pet = await store.save("pets", { name: "Biscuit", species: "dog" });
  const medsGiven = ["Insulin · 2 units · 20:00", "Oil at 19:00"];
  const logs = [await store.save("logs", logDraft(pet.id, { date: "2026-06-09", medsGiven }))];
  jest
    .spyOn(consultationsApi, "brief")
    .mockResolvedValue({ pet, today: "2026-06-10", logs, entries: [], photo: null, medications: [], earlierNotes: [] });
  const call = { phase: "live", consultation: consultation({ referredAt: "2026-06-10T21:05:00Z" }) };
  stageCalls({ call }, { queue: [queueEntry(), queueEntry({ id: "urgent", urgentSigns: ["seizure"] })] });
  renderScreen(CallScreen);
  await screen.findByText(/Insulin · 2 units · 8:00\sPM\sOil at 19:00/);
  expect(screen.getByText(/Sent to a clinic at 9:05\sPM/)).toBeOnTheScreen();
  expect(screen.getByText("2 requests waiting, 1 urgent")).toBeOnTheScreen();
});

test("the history promises no note from a vet who was withdrawn, or of a call that could not be set up", async () => {
  const { store } = await signInOnDevice();
  const calls = ["vet-withdrawn", "server-fault"].map((endReason) =>
    consultation({ id: randomUUID(), status: "failed", endReason }),
  );
  await store.setPreference(historyPreference, calls);
  renderScreen(ConsultHistoryScreen);
  expect(await screen.findAllByText("None, as the call was cut short.")).toHaveLength(2);
});

test("a follow-up that a correction left alone is not listed as no longer applying", async () => {
  const { store } = await signInOnDevice();
  const first = { vetNote: "Give 2 units", followUp: "Glucose curve", followUpOn: null, notedAt: secondsFromNow(0) };
  const corrected = { ...first, vetNote: "Give 1 unit", notedAt: secondsFromNow(60), noteVersions: [first] };
  await store.setPreference(historyPreference, [consultation({ status: "ended", ...corrected })]);
  renderScreen(ConsultHistoryScreen);
  await screen.findByText("Give 2 units");
  expect(screen.getAllByText(/Glucose curve/)).toHaveLength(1);
});
