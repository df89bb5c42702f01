import { Refusal } from "@senior-pet-care/core";
import { summariseMedicines } from "@senior-pet-care/core";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { useVideoPlayer as fakePlayer } from "expo-video";
import { Linking, Platform } from "react-native";
import { MediaStream } from "react-native-webrtc";
import { account } from "@/account";
import { queryClient } from "@/api";
import { forgetAccess } from "@/calls/access";
import type { CallView } from "@/calls/call-types";
import { noteDraftsPreference } from "@/calls/notes/drafts";
import { historyPreference } from "@/calls/notes/history";
import { endPractice, startPractice } from "@/calls/practice/practice";
import { consultationsApi } from "@/calls/services";
import { NO_CALL } from "@/calls/shown-call";
import { phone, resetPhone, running, setAppState } from "@/calls/testing/call-phone";
import { consultation, NOW_MS, queueEntry, secondsFromNow, stageCalls } from "@/calls/testing/staged-calls";
import { doseDraft, reminderDraft } from "@/store/testing/drafts";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { CallStandIns } from "../shared/call-stand-ins";
import { ConsultHistoryScreen } from "../history/consult-history-screen";
import { ConsultNoteScreen } from "../note/consult-note-screen";
import { ConsultRequestScreen } from "../request/consult-request-screen";
import { VetQueueScreen } from "../queue/vet-queue-screen";
import { CallBar } from "./call-bar";
import { CallScreen } from "./call-screen";
import { PracticePicture } from "./practice-picture";

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole("button", { name }));
const live = (link: Partial<CallView["link"]> = {}): Partial<CallView> => ({
  call: { phase: "live", consultation: consultation() },
  link: { ...NO_CALL.link, health: { kind: "up" }, remoteStream: new MediaStream(), ...link },
});
const AVAILABLE = { available: true, verified: true, lapsed: false };

beforeEach(() => {
  resetPhone();
  setAppState("active");
  forgetAccess();
});

test("Consult Request explains a refused camera, links to settings, and calls by voice", async () => {
  const { store } = await signInOnDevice();
  const pet = await store.save("pets", { name: "Biscuit", species: "dog" });
  const { session } = stageCalls({}, { vets: { online: 2, busy: 0 } });
  phone.permissions.camera = "denied";
  renderScreen(ConsultRequestScreen);
  fireEvent.changeText(await screen.findByLabelText("What is worrying you?"), " Limping ");
  expect(screen.getByText("2 vets online")).toBeOnTheScreen();
  await press("Call");
  await screen.findByText("Camera access is off");
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  expect(session.request).not.toHaveBeenCalled();
  await press("Call by voice instead");
  await waitFor(() => expect(screen).toHavePathname("/call"));
  expect(session.request.mock.calls).toEqual([
    [{ petId: pet.id, mode: "voice", reason: "Limping", urgentSigns: [], needsText: false }],
  ]);
});

test("with no vets, Call is disabled and the owner's clinic is one tap away", async () => {
  const { store } = await signInOnDevice();
  await store.save("pets", { name: "Biscuit", species: "dog" });
  await store.save("profiles", { clinicPhone: "020 7946 0123" });
  stageCalls({}, { vets: { online: 0, busy: 0 } });
  renderScreen(ConsultRequestScreen);
  await screen.findByText("No vets available right now");
  expect(screen.getByRole("button", { name: "Call" })).toBeDisabled();
  await press(/Call my clinic/);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:02079460123");
});

test("an urgent sign leads to the phone's own maps app, and marks the request", async () => {
  const { store } = await signInOnDevice();
  await store.save("pets", { name: "Biscuit", species: "dog" });
  const { session } = stageCalls({}, { vets: { online: 1, busy: 0 } });
  renderScreen(ConsultRequestScreen);
  fireEvent.press(await screen.findByRole("checkbox", { name: "Collapsed" }));
  await press("Back to the request");
  await press("Find an emergency vet");
  const maps = Platform.OS === "ios" ? "maps://" : "geo:0,0";
  expect(Linking.openURL).toHaveBeenCalledWith(`${maps}?q=emergency%20vet`);
  await press("Call");
  await waitFor(() => expect(session.request.mock.calls).toMatchObject([[{ urgentSigns: ["collapse"] }]]));
});

test("waiting shows the place and the time left, and counts as watching only in front", async () => {
  await signInOnDevice();
  const waiting = consultation({ status: "requested", deadlineAt: secondsFromNow(200) });
  const { session } = stageCalls({ call: { phase: "waiting", consultation: waiting }, place: 2 });
  renderScreen(CallScreen);
  await screen.findByText("You're number 2 in the queue");
  expect(screen.getByText("3:20 left")).toBeOnTheScreen();
  expect(session.setWatching).toHaveBeenLastCalledWith(true);
  act(() => setAppState("background"));
  expect(session.setWatching).toHaveBeenLastCalledWith(false);
});

test("a call shows the server's timer, the other side's state, and each kind of loss", async () => {
  await signInOnDevice();
  const { session } = stageCalls(live({ weak: true, other: { muted: true, sendingVideo: false, onHold: true } }));
  renderScreen(CallScreen);
  await screen.findByText("1:05 · Biscuit");
  for (const text of ["Dr Test is muted", "Dr Test is on hold", "Dr Test has the camera off", "Weak connection"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  act(() =>
    session.store.setState(live({ health: { kind: "reconnecting", lostAtMs: 0, failsAtMs: NOW_MS + 24_000 } })),
  );
  expect(screen.getByText("0:24 left")).toBeOnTheScreen();
  act(() => session.store.setState(live({ health: { kind: "alone", lostAtMs: 0, endsAtMs: NOW_MS + 50_000 } })));
  expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
  expect(screen.getByText("Waiting for Dr Test to come back")).toBeOnTheScreen();
  expect(screen.getByTestId("remote-video")).toBeOnTheScreen();
});

test("a failed call asks again with the same reason, and stays on screen if that is refused", async () => {
  await signInOnDevice();
  const failed = consultation({ status: "failed", endedAt: secondsFromNow(0) });
  const { session } = stageCalls({ call: { phase: "over", consultation: failed } });
  session.request.mockImplementation(async () => {
    session.store.setState({ call: { phase: "idle" } });
    throw new Refusal("no-vets", "No vets available right now");
  });
  renderScreen(CallScreen);
  await press("Ask again");
  await screen.findByText("No vets available right now");
  expect(session.request).toHaveBeenCalledWith({
    petId: failed.petId,
    mode: "video",
    reason: "Off his food",
    urgentSigns: [],
    needsText: false,
  });
  expect(screen.getByText("In an emergency, go to a clinic now")).toBeOnTheScreen();
});

test("the vet's panel shows each medication's last dose, and is forgotten with the call", async () => {
  const { store } = await signInOnDevice("vet");
  const pet = await store.save("pets", { name: "Biscuit", species: "dog", conditions: "Arthritis" });
  const reminder = await store.save("reminders", reminderDraft(pet.id));
  const records = [await store.save("doses", doseDraft(reminder, { date: "2026-06-10", at: "2026-06-10T08:10:00Z" }))];
  const now = { nowMs: Date.parse("2026-06-10T12:00:00Z"), deviceZone: "UTC" };
  const medications = summariseMedicines(
    { reminders: [reminder], records },
    { from: "2026-05-28", to: "2026-06-10" },
    now,
  );
  const entries = [
    await store.save("entries", { petId: pet.id, date: "2026-06-09", time: "22:15", type: "breaths", value: 44 }),
  ];
  jest
    .spyOn(consultationsApi, "brief")
    .mockResolvedValue({ pet, today: "2026-06-10", logs: [], entries, photo: null, medications, earlierNotes: [] });
  const { session } = stageCalls(live());
  renderScreen(CallScreen);
  await screen.findByText("Last given today at 08:10");
  for (const name of ["9 Jun: Not recorded", "10 Jun: Given"])
    expect(screen.getByRole("img", { name })).toBeOnTheScreen();
  expect(screen.getAllByText("No log")).toHaveLength(14);
  expect(screen.getByText("22:15 · 44 a minute · Over 30")).toBeOnTheScreen();
  act(() => session.store.setState({ call: { phase: "over", consultation: consultation({ status: "ended" }) } }));
  await waitFor(() => expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain("Arthritis"));
});

test("C9: the bar returns to the call without joining it again", async () => {
  await signInOnDevice();
  const { session } = stageCalls(live());
  renderScreen(CallBar);
  await press(/^Return to call/);
  expect(screen).toHavePathnameWithParams("/call");
  expect(session.join).not.toHaveBeenCalled();
});

test("the queue shows wait times by the server's clock, and why an accept was refused", async () => {
  await signInOnDevice("vet");
  const { session } = stageCalls({}, { presence: { ...AVAILABLE, lapsed: true }, queue: [queueEntry()] });
  session.accept.mockRejectedValue(new Refusal("already-taken", "Already taken"));
  renderScreen(VetQueueScreen);
  await screen.findByText("Waiting 0:42");
  expect(screen.getByText("Cat · 15 years")).toBeOnTheScreen();
  expect(screen.getByText("Owners could not reach you for a while")).toBeOnTheScreen();
  await press("Accept Miso");
  await screen.findByText("Already taken");
  expect(screen).toHavePathname("/screen");
});

test("a vet cannot go available without a microphone, or without a verified licence", async () => {
  await signInOnDevice("vet");
  const { lobby } = stageCalls({}, { presence: { ...AVAILABLE, available: false } });
  phone.permissions.microphone = "denied";
  renderScreen(VetQueueScreen);
  fireEvent.press(await screen.findByRole("switch", { name: "Available" }));
  await screen.findByText("Microphone access is off");
  expect(lobby.setAvailable).not.toHaveBeenCalled();
  act(() => lobby.store.setState({ presence: { ...AVAILABLE, verified: false } }));
  expect(screen.queryByRole("switch")).toBeNull();
});

test("a note's draft is kept until the server has the note", async () => {
  const { store } = await signInOnDevice("vet");
  const ended = consultation({ status: "ended" });
  jest.spyOn(consultationsApi, "get").mockResolvedValue(ended);
  renderScreen(ConsultNoteScreen, { url: `/notes/${ended.id}`, route: "notes/[id]" });
  fireEvent.changeText(await screen.findByLabelText("Summary"), "Rest for a week");
  await press("Save note");
  await screen.findByText("The note was not saved");
  expect(store.preference(noteDraftsPreference)).toEqual({
    [ended.id]: { vetNote: "Rest for a week", followUp: "", followUpOn: "" },
  });
  jest.spyOn(consultationsApi, "writeNote").mockResolvedValueOnce(ended);
  await press("Save note");
  await waitFor(() => expect(screen).toHavePathname("/queue"));
  expect(store.preference(noteDraftsPreference)).toEqual({});
});

test("a draft is removed once its owner has deleted their account, and no other is", async () => {
  const { store } = await signInOnDevice("vet");
  const draft = { vetNote: "Names the owner", followUp: "", followUpOn: "" };
  await store.setPreference(noteDraftsPreference, { orphaned: draft, edited: draft });
  jest.spyOn(consultationsApi, "list").mockResolvedValue([]);
  jest
    .spyOn(consultationsApi, "get")
    .mockImplementation(async (id) => consultation({ id, ownerId: id === "orphaned" ? null : "still-there" }));
  stageCalls({}, { presence: AVAILABLE });
  renderScreen(VetQueueScreen, { url: "/queue" });
  await waitFor(() => expect(store.preference(noteDraftsPreference)).toEqual({ edited: draft }));
});

test("Consult History opens from the device, and a follow-up leads to a filled-in reminder", async () => {
  const { store } = await signInOnDevice();
  const pet = await store.save("pets", { name: "Biscuit", species: "dog" });
  const note = { vetNote: "Sore tooth", followUp: "Dental check & X-ray", endedAt: secondsFromNow(655) };
  await store.setPreference(historyPreference, [consultation({ petId: pet.id, status: "ended", ...note })]);
  renderScreen(ConsultHistoryScreen, { url: `/pets/${pet.id}/history`, route: "pets/[id]/history" });
  await screen.findByText("Dr Test · 12 min");
  await press("Set a reminder");
  expect(screen).toHaveSearchParams(expect.objectContaining({ petId: pet.id, title: "Dental check & X-ray" }));
});

test("a practice call is labelled, plays its script on the real devices, and releases them", async () => {
  await signInOnDevice();
  stageCalls();
  renderScreen(CallScreen);
  await act(startPractice);
  await screen.findByText("Waiting for a vet");
  await screen.findByText("Practice vet is muted");
  expect(screen.getByText("Practice call: no real vet")).toBeOnTheScreen();
  expect(running()).toEqual(["audio", "video"]);
  await press("Hang up");
  expect(phone.tracks.size).toBe(0);
  act(endPractice);
});

test("the practice video, which a phone pauses in the background, plays again on return", async () => {
  await signInOnDevice();
  renderScreen(PracticePicture);
  await act(async () => setAppState("background"));
  const play = jest.spyOn(fakePlayer(null), "play");
  await act(async () => setAppState("active"));
  expect(play).toHaveBeenCalledTimes(1);
});

test("the stand-ins exist only beside a local server", async () => {
  await signInOnDevice();
  stageCalls();
  account.state.setState({ serverInfo: { local: false, standInCode: null } });
  renderScreen(CallStandIns);
  expect(screen.queryByRole("button")).toBeNull();
  act(() => account.state.setState({ serverInfo: { local: true, standInCode: null } }));
  await press("Send a test push");
  expect(screen.getByText("Test push")).toBeOnTheScreen();
});
