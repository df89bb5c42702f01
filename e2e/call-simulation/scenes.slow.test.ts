import { afterEach, beforeEach, expect, test } from "vitest";
import { getConsultation } from "../../server/src/calls/consultations";
import { startCluster } from "./cluster";
import { createDice } from "./dice";
import { createPeers } from "./modelled-peer";
import { createPhone } from "./phone";
import { createTimeline } from "./timeline";

let world, owner, vet, id;
const pass = (ms: number) => world.time.runUntil(world.time.sleep(ms));
const onServer = async () => (await getConsultation(world.cluster.context.db, owner.user, id)).status;
const cutOff = ({ reach }, isCut = true) => Object.assign(reach, { server: !isCut, media: !isCut });

/** An owner is waiting, and a vet is available. */
beforeEach(async () => {
  const [time, dice] = [createTimeline(), createDice(1)];
  world = { time, dice, cluster: await startCluster(time, dice) };
  const story = { ids: new Set<string>(), note: () => undefined, fault: expect.unreachable, peers: createPeers(world) };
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

test("a vet whose owner has vanished waits 60 s, and then the call is ended", async () => {
  await connect();
  owner.kill();
  await pass(55_000);
  expect([vet.view.link.health.kind, await onServer()]).toEqual(["alone", "active"]);
  await pass(10_000);
  expect([vet.view.call.consultation.status, vet.app.microphones.size]).toEqual(["ended", 0]);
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
