import { expect, test } from "vitest";
import { initialState, reduce } from "./reducer";

const choices = { muted: false, cameraOn: true };
const AT = "2026-06-10T09:00:06.000Z";
const news = (status, more = {}) => ({
  type: "news",
  consultation: { id: "call", status, startedAt: status === "active" ? AT : null, endReason: null, ...more },
});
const start = { type: "start", id: "call", choices };
const granted = { type: "granted", grant: { consultationId: "call" } };
const watching = { type: "watching", watching: true };
const leave = (exit?, neverConnected = false) => ({ type: "leave", exit, at: AT, neverConnected });
const TALKING = [watching, start, news("requested"), granted, news("active")];

/** The call after all the events, and the effects of the last. */
function run(events, state = initialState("owner", {}, null)) {
  let effects = [];
  for (const event of events) ({ state, effects } = reduce(state, event));
  return { ...state.call, effects, does: effects.map(({ type }) => type) };
}

test("a second tap takes no second microphone", () => {
  expect(run([start]).does).toEqual(["acquire", "remember"]);
  expect(run([start, { ...start, id: "other" }])).toMatchObject({ id: "call", does: [] });
});

test("media needs both the news of the accept and the room token, in either order", () => {
  const waiting = [watching, start, news("requested")];
  expect([run([...waiting, granted]).does, run([...waiting, news("accepted")]).does]).toEqual([[], []]);
  expect(run([...waiting, granted, news("accepted")]).does).toEqual(["connect"]);
  expect(run([...waiting, news("accepted"), granted]).does).toEqual(["connect"]);
});

test("an owner who is looking elsewhere is not connected until they join, with an open microphone", () => {
  const accepted = [start, news("requested"), granted, news("accepted")];
  expect(run(accepted)).toMatchObject({ phase: "joinable", why: "vet-ready", does: ["release"] });
  expect(run([...accepted, { type: "join", choices }]).does).toEqual(["acquire"]);
  expect(run([...accepted, { type: "join", choices }, { type: "devices-opened" }]).effects).toMatchObject([
    { type: "connect", takeOver: true },
  ]);
});

test("hanging up frees the devices first, says bye, and tells the server when it was", () => {
  expect(run([...TALKING, leave()]).effects).toEqual([
    { type: "release", sayBye: true },
    { type: "send-exit", id: "call", departure: { exit: "end", at: AT } },
  ]);
});

test.for([
  [leave(), "ended", "hung-up"],
  [leave("drop"), "ended", "connection-lost"],
  [leave("fail"), "failed", "connection-lost"],
  [leave(undefined, true), "ended", "not-connected"],
])("leaving as %o is shown as %s, %s", ([event, status, endReason]) => {
  expect(run([...TALKING, event]).consultation).toMatchObject({ status, endReason, endedAt: AT });
});

test("the server's outcome replaces the app's own, and late news reopens nothing", () => {
  const events = [...TALKING, leave("fail"), news("ended"), news("active")];
  expect(run(events)).toMatchObject({ phase: "over", consultation: { status: "ended" }, does: [] });
});

test("a request that reaches the server after it was given up is cancelled again", () => {
  const events = [start, { type: "start-failed", id: "call", mayExist: true }, news("requested")];
  expect(run(events)).toMatchObject({ phase: "idle", effects: [{ departure: { exit: "cancel" } }] });
});

test("a request that expired while the app was closed is shown until it is dismissed", () => {
  const reopened = initialState("owner", {}, "call");
  const expired = news("expired", { endReason: "unanswered" });
  expect(run([{ type: "nothing-open" }], reopened).effects).toEqual([{ type: "fetch", id: "call" }]);
  expect(run([expired], reopened)).toMatchObject({ phase: "over", does: [] });
  expect(run([expired, { type: "dismiss" }], reopened).effects).toEqual([{ type: "remember", id: null }]);
  expect(run([news("ended", { endReason: "hung-up" })], reopened)).toMatchObject({ phase: "idle", does: ["remember"] });
});
