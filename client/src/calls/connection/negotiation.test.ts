import { expect, test } from "vitest";
import { manualClock } from "@/api/testing/manual-clock";
import { createNegotiation } from "./create-negotiation";

const RELAY = { iceServers: [], iceTransportPolicy: "relay" };
const WORKING = { receiving: true, steady: true, canSignal: true };
const LOST = { receiving: false, steady: false, canSignal: true };

/** The two sides, joined by signals that the test can cut. Their peers only note what is asked of them. */
async function connectedSides() {
  const clock = manualClock();
  const network = { isCut: false };
  const sides = {};
  for (const [role, other] of [
    ["owner", "vet"],
    ["vet", "owner"],
  ]) {
    const [peers, logged] = [[], []];
    const createPeer = (ice, events) => {
      const peer = {
        ice,
        events,
        rounds: 0,
        isOpen: true,
        offer: async () => void peer.rounds++,
        answer: async () => void peer.rounds++,
        acceptAnswer: async () => undefined,
        setIce: (fresh) => (peer.ice = fresh),
        close: () => (peer.isOpen = false),
      };
      return (peers.push(peer), peer);
    };
    const dependencies = { clock, createPeer, serverNow: clock.now, log: (...line) => logged.push(line.join(": ")) };
    const send = (signal) => network.isCut || clock.after(50, () => sides[other].negotiation.receive(signal));
    sides[role] = {
      peers,
      logged,
      negotiation: Object.assign(createNegotiation(role, dependencies, { send }), { ice: RELAY }),
    };
  }
  const { owner, vet } = sides;
  owner.negotiation.start();
  await clock.pass(200);
  for (const { peers } of [owner, vet]) peers[0].events.onStateChange("connected");
  async function check(found, forMs, foundByVet = found) {
    for (let ms = 0; ms < forMs; ms += 250) {
      owner.negotiation.repair(found);
      vet.negotiation.repair(foundByVet);
      await clock.pass(250);
    }
  }
  return { owner, vet, network, check };
}

const rounds = ({ peers }) => peers.map((peer) => peer.rounds);
const inUse = ({ peers, negotiation }) => peers.indexOf(negotiation.inUse.peer);
const openOnes = ({ peers }) => peers.flatMap(({ isOpen }, index) => (isOpen ? index : []));

test("a call that works is left alone", async () => {
  const { owner, vet, check } = await connectedSides();
  await check(WORKING, 20_000);
  expect([rounds(owner), rounds(vet)]).toEqual([[1], [1]]);
});

test("a loss gets two ICE restarts, and then a new connection", async () => {
  const { owner, vet, check } = await connectedSides();
  await check(LOST, 11_000);
  expect([rounds(owner), rounds(vet)]).toEqual([
    [3, 1],
    [3, 1],
  ]);
});

test("no repair is spent while the other side cannot be reached", async () => {
  const { owner, check } = await connectedSides();
  await check({ ...LOST, canSignal: false }, 20_000);
  expect(rounds(owner)).toEqual([1]);
});

test("the last working connection carries the call until a new one connects", async () => {
  const { owner, vet, check } = await connectedSides();
  await check(LOST, 26_000);
  for (const side of [owner, vet]) {
    expect([openOnes(side), inUse(side)]).toEqual([[0, 3], 0]);
    side.peers[3].events.onStateChange("connected");
    expect([openOnes(side), inUse(side)]).toEqual([[3], 3]);
  }
});

test("a call that returns just as a repair falls due is left alone", async () => {
  const { owner, check } = await connectedSides();
  await check(LOST, 9750);
  await check({ ...WORKING, steady: false }, 1000);
  await check(WORKING, 5000);
  expect(rounds(owner)).toEqual([3]);
});

test("a call that only the owner receives is repaired", async () => {
  const { owner, check } = await connectedSides();
  await check(WORKING, 5000, LOST);
  expect(rounds(owner)).toEqual([2]);
});

test("a new connection whose answer is slow gets four seconds, even when the repairs start afresh", async () => {
  const { owner, network, check } = await connectedSides();
  network.isCut = true;
  await check(LOST, 11_000);
  owner.negotiation.resetBackoff("new-socket");
  await check(LOST, 4000);
  expect(owner.peers).toHaveLength(3);
});

test("an offer that was lost is sent again when the vet asks", async () => {
  const { owner, vet, network, check } = await connectedSides();
  await check(WORKING, 5000);
  network.isCut = true;
  await check(LOST, 250);
  network.isCut = false;
  await check(LOST, 1250);
  expect([rounds(owner), rounds(vet)]).toEqual([[2], [2]]);
});

test("where direct paths are allowed, a steady call leaves the relay with one restart", async () => {
  const { owner, vet, check } = await connectedSides();
  owner.negotiation.ice = vet.negotiation.ice = { ...RELAY, iceTransportPolicy: "all" };
  await check(WORKING, 5000);
  for (const { peers } of [owner, vet])
    expect(peers).toMatchObject([{ rounds: 2, ice: { iceTransportPolicy: "all" } }]);
});

test("a step that fails is logged, and its connection is replaced", async () => {
  const { owner, vet, check } = await connectedSides();
  vet.peers[0].answer = () => Promise.reject(new Error("Bad description"));
  await check(LOST, 5500);
  expect(vet.logged).toContain("making the answer failed: Error: Bad description");
  expect([owner.peers.length, vet.peers.length]).toEqual([2, 2]);
});
