import { randomUUID } from "node:crypto";
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { createApi } from "@/api/create-api";
import { Unreachable } from "@/api/errors";
import { createMemoryVault } from "@/api/token-vault";
import { activeCall, clearScene, onlineVet, ownerWithPet } from "../../../../server/src/calls/testing/scenes";
import { addCarer } from "../../../../server/src/carers/testing/add-carer";
import { startTestServer } from "../../../../server/src/testing";
import { TINY_PNG } from "../../../../server/src/testing/household";
import { createMessenger } from "./create-messenger";
import { createMessagesApi } from "./messages-api";
import { shownMessages, unreadMessages } from "./thread";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => clearScene(server));
afterAll(() => server.close());

const PHOTO = { base64: TINY_PNG.toString("base64"), width: 1, height: 1 };
const eventually = (read) => expect.poll(read, { timeout: 30_000 });

/** A messenger on the real server. The test decides which frames reach it, when its timers fire, and how sends fare. */
async function deviceOf(user, id, { kept = [], send = (real) => real() } = {}) {
  const client = createApi({ serverUrl: server.url, vault: createMemoryVault({ usesCookie: false }) });
  await client.verify(user.email, "000000");
  const api = createMessagesApi(client.http);
  const timers = new Set<() => void>();
  const device = {
    kept,
    api,
    tell: (_frame) => {},
    fireTimers: () => [...timers].forEach((run) => timers.delete(run) && run()),
  };
  const messenger = createMessenger({
    api: { ...api, send: (...args) => send(() => api.send(...args), args[0]) },
    clock: { now: () => 0, after: (_ms, run) => (timers.add(run), () => void timers.delete(run)) },
    newUuid: randomUUID,
    onFrame: (listener) => ((device.tell = listener), () => {}),
    onStored() {},
    kept,
    keep: (unsent) => (device.kept = unsent),
  });
  onTestFinished(messenger.stop);
  const unwatch = messenger.watch(id);
  const thread = () => messenger.threads.getState()[id];
  await eventually(() => thread().reading).toBe("done");
  const shown = () => shownMessages(thread(), user.user.role).map(({ text }) => text ?? "photo");
  return Object.assign(device, { messenger, unwatch, thread, shown, unsent: () => messenger.outbox.store.getState() });
}

const stored = async (user, path) =>
  (await user.call("GET", `${path}/messages`)).body.map(({ text }) => text ?? "photo");

test("through lost requests, lost replies and a dead connection, each message is stored once and in order", async () => {
  const { owner, id, path } = await activeCall(server);
  const lose = () => Promise.reject(new Unreachable());
  const fates = [
    lose,
    (real) => real().then(lose),
    () => new Promise(() => {}),
    (real) => real(),
    (real) => real().then(lose),
  ];
  const phone = await deviceOf(owner, id, { send: (real) => (fates.shift() ?? (() => real()))(real) });
  for (const text of ["one", "two", "three"]) phone.messenger.send(id, { text });

  await eventually(() => phone.unsent()[0].isDelayed).toBe(true);
  await eventually(() => (phone.fireTimers(), phone.tell({ type: "ready" }), phone.unsent())).toEqual([]);
  expect([await stored(owner, path), phone.shown(), phone.kept]).toEqual([
    ["one", "two", "three"],
    ["one", "two", "three"],
    [],
  ]);
});

test("a text overtakes a photo that hangs, and the next run of the app sends the photo", async () => {
  const { owner, vet, id, path } = await activeCall(server);
  const phone = await deviceOf(owner, id, { send: (real, { photo }) => (photo ? new Promise(() => {}) : real()) });
  phone.messenger.send(id, { photo: PHOTO });
  phone.messenger.send(id, { text: "Can you see it?" });
  await eventually(phone.shown).toEqual(["Can you see it?"]);
  phone.messenger.stop();

  await deviceOf(owner, id, { kept: phone.kept });
  await eventually(() => stored(vet, path)).toEqual(["Can you see it?", "photo"]);
  const desk = await deviceOf(vet, id);
  const photo = desk.thread().messages[1];
  expect(await desk.api.readPhoto(photo)).toMatch(/^\/9j\//);
  await vet.call("POST", `${path}/end`);
  await expect(desk.api.readPhoto(photo)).rejects.toMatchObject({ code: "not-found" });
});

test("a message that arrives past a gap waits for the one that was missed, and a silent socket delays but loses none", async () => {
  const { owner, vet, id, path } = await activeCall(server);
  const desk = await deviceOf(vet, id);
  const say = async (text) => (await owner.call("POST", `${path}/messages`, { id: randomUUID(), text })).body;
  await say("missed");
  const frame = { type: "call:message", message: await say("heard") };
  desk.tell(frame);
  expect(desk.shown()).toEqual([]);
  await eventually(desk.shown).toEqual(["missed", "heard"]);

  desk.messenger.markSeen(id);
  desk.tell(frame);
  await say("polled");
  desk.fireTimers();
  await eventually(desk.shown).toEqual(["missed", "heard", "polled"]);
  expect(unreadMessages(desk.thread(), "vet")).toMatchObject([{ text: "polled" }]);
});

test("a message that is too late says so, and is gone with its thread", async () => {
  const { vet, id, path } = await activeCall(server);
  const send = vi.fn((real) => real());
  const desk = await deviceOf(vet, id, { send });
  await vet.call("POST", `${path}/end`);
  desk.messenger.send(id, { text: "One more thing" });
  await eventually(desk.unsent).toMatchObject([{ text: "One more thing", refusal: "The consultation had ended." }]);
  desk.fireTimers();
  desk.unwatch();
  expect([send.mock.calls.length, desk.unsent(), desk.kept, desk.thread()]).toEqual([1, [], [], undefined]);
});

test("a carer's deletion empties the thread on the vet's device", async () => {
  const [vet, owner] = [await onlineVet(server), await ownerWithPet(server)];
  const carer = await addCarer(server, owner);
  const { id } = (await carer.call("POST", "/consultations", { petId: owner.pet.id, mode: "voice" })).body;
  await carer.call("POST", `/consultations/${id}/messages`, { id: randomUUID(), text: "The carer's words" });
  await vet.call("POST", `/consultations/${id}/accept`);
  const desk = await deviceOf(vet, id);
  expect(desk.shown()).toEqual(["The carer's words"]);
  await carer.call("DELETE", "/account");
  desk.tell(await vet.socket.next("call:note"));
  expect(desk.shown()).toEqual([]);
});
