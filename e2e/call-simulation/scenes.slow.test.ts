import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test } from "vitest";
import { talkTimeMs } from "../../client/src/calls/wording";
import { getConsultation } from "../../server/src/calls/consultations";
import { announce } from "../../server/src/calls/events";
import { startCluster } from "./cluster";
import { createDice } from "./dice";
import { createPeers } from "./modelled-peer";
import { createPhone } from "./phone";
import { createTimeline } from "./timeline";

let world, story, owner, vet, id;
const pass = (ms: number) => world.time.runUntil(world.time.sleep(ms));
const onServer = async () => (await getConsultation(world.cluster.context.db, owner.user, id)).status;
const talkedSeconds = ({ view }) => Math.round(talkTimeMs(view.call.consultation) / 1000);
const cutOff = ({ reach }, isCut = true) => Object.assign(reach, { server: !isCut, media: !isCut });

/** An owner is waiting, and a vet is available. */
beforeEach(async () => {
  const [time, dice] = [createTimeline(), createDice(1)];
  world = { time, dice, cluster: await startCluster(time, dice) };
  story = { ids: new Set<string>(), note: () => undefined, fault: expect.unreachable, peers: createPeers(world) };
  owner = createPhone(world, story, "owner", await world.cluster.addOwner("owner"));
  vet = createPhone(world, story, "vet", await world.cluster.addVet("vet"));
  vet.app.lobby.setAvailable(true);
  await pass(2000);
  await time.runUntil(owner.app.session.request({ petId: owner.user.petId, mode: "video", reason: "" }));
  [id] = story.ids;
  await pass(3000);
});
afterEach(() => world.cluster.close());

async function connect() {
  await world.time.runUntil(vet.app.session.accept({ id, mode: "video" }));
  await pass(3000);
}

test("an owner who is offline when the request expires is told so, and the microphone closes", async () => {
  cutOff(owner);
  await pass(290_000);
  expect([owner.view.call.phase, owner.app.microphones.size]).toEqual(["waiting", 1]);
  await pass(16_000);
  expect([owner.view.call.consultation.status, owner.app.microphones.size]).toEqual(["expired", 0]);
});

test("a vet whose owner has vanished waits 60 s, and then the call is ended as lost", async () => {
  await connect();
  owner.kill();
  await pass(55_000);
  expect([vet.view.link.health.kind, await onServer()]).toEqual(["alone", "active"]);
  await pass(10_000);
  expect(vet.view.call.consultation).toMatchObject({ status: "ended", endReason: "connection-lost" });
  expect([talkedSeconds(vet), vet.app.microphones.size]).toEqual([4, 0]);
});

test("a side without a network fails the call after 30 s, and the server's status then replaces its own", async () => {
  await connect();
  cutOff(owner);
  await pass(29_000);
  expect(owner.view.link.health.kind).toBe("reconnecting");
  await pass(3000);
  expect(owner.view.call.consultation.status).toBe("failed");
  await pass(40_000);
  cutOff(owner, false);
  await pass(20_000);
  expect([owner.view.call.consultation.status, await onServer()]).toEqual(["ended", "ended"]);
});

test("media that flows keeps the call through minutes without signalling on one side", async () => {
  await connect();
  owner.reach.server = false;
  await pass(150_000);
  expect([owner.view.link.health.kind, vet.view.link.health.kind, await onServer()]).toEqual(["up", "up", "active"]);
});

test("hanging up on a lost connection ends the call as lost, when it was lost", async () => {
  await connect();
  cutOff(vet);
  await pass(20_000);
  owner.app.session.hangUp();
  await pass(2000);
  const { endReason } = await getConsultation(world.cluster.context.db, owner.user, id);
  expect([endReason, talkedSeconds(owner)]).toEqual(["connection-lost", 4]);
});

async function addVet(name: string, options?: object) {
  const phone = createPhone(world, story, name, await world.cluster.addVet(name), options);
  phone.app.lobby.setAvailable(true);
  await pass(5000);
  return phone;
}

test("a request stands by with three vets at most, and a place that comes free is filled", async () => {
  const vets = [vet, await addVet("second"), await addVet("third"), await addVet("fourth")];
  const connections = () => [owner, ...vets].map(({ app }) => app.peers.size);
  expect(connections()).toEqual([3, 1, 1, 1, 0]);
  vet.app.session.stop();
  await pass(30_000);
  expect(connections()).toEqual([3, 0, 1, 1, 1]);

  await world.time.runUntil(vets[3].app.session.accept({ id, mode: "video" }));
  await pass(3000);
  expect([connections(), owner.view.link.health.kind]).toEqual([[1, 0, 0, 0, 1], "up"]);
});

test("a vet's iPhone has no connection before Accept, and the call connects all the same", async () => {
  const iphone = await addVet("iphone", { isIphone: true });
  expect(iphone.app.peers.size).toBe(0);
  await world.time.runUntil(iphone.app.session.accept({ id, mode: "video" }));
  await pass(3000);
  expect([iphone.view.link.health.kind, owner.view.link.health.kind]).toEqual(["up", "up"]);
});

test("the note of a carer's call, which is still going on, does not disturb the owner's own", async () => {
  await connect();
  const consultation = { ...owner.view.call.consultation, id: randomUUID(), callerId: randomUUID(), vetNote: "Rest" };
  announce(world.cluster.context, { kind: "noted", consultation, toUserIds: [owner.user.id] });
  await pass(3000);
  expect(owner.view.call).toMatchObject({ phase: "live", consultation: { id } });
});
