import { afterAll, beforeAll, expect, test } from "vitest";
import { startPostgres, startTestServer, type TestServer } from "../testing";
import { activeCall, onlineVet, ownerWithPet } from "./testing/scenes";

let postgres: Awaited<ReturnType<typeof startPostgres>>;
let servers: TestServer[];

beforeAll(async () => {
  postgres = await startPostgres();
  servers = [
    await startTestServer({ databaseUrl: postgres.url }),
    await startTestServer({ databaseUrl: postgres.url }),
  ];
});
afterAll(async () => {
  for (const server of servers) await server.close();
  await postgres.close();
});

const many = <Item>(count: number, make: (server: TestServer) => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(servers[index % 2])));

test("Acceptance 11: Double accept, as a race of 20 vets over two processes", async () => {
  const vets = await many(20, onlineVet);
  const owner = await ownerWithPet(servers[0]);
  for (let round = 0; round < 10; round++) {
    const path = `/consultations/${(await owner.ask()).body.id}`;
    const replies = await Promise.all(vets.map((vet) => vet.call("POST", `${path}/accept`)));
    const winners = replies.filter(({ status }) => status === 200);
    expect(winners).toHaveLength(1);
    expect(replies.filter(({ status, body }) => status === 409 && body.message === "Already taken")).toHaveLength(19);
    expect((await owner.call("POST", `${path}/end`)).body.vetId).toBe(winners[0].body.vetId);
  }
});

test("a vet who accepts ten requests at once gets one, and an owner who asks ten times at once gets one", async () => {
  const vet = await onlineVet(servers[0]);
  const owners = await many(10, ownerWithPet);
  const asks = await Promise.all(owners.map((owner) => Promise.all(owners.map(() => owner.ask()))));
  const created = asks.flat().filter(({ status }) => status === 200);
  expect(new Set(created.map(({ body }) => body.ownerId)).size).toBe(10);
  expect(created).toHaveLength(10);
  const accepts = await Promise.all(created.map(({ body }) => vet.call("POST", `/consultations/${body.id}/accept`)));
  expect(accepts.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
});

test("of a cancel and an accept that race, exactly one succeeds", async () => {
  const vet = await onlineVet(servers[0]);
  for (let round = 0; round < 20; round++) {
    // One owner would meet the limit on cancelling.
    const owner = await ownerWithPet(servers[1]);
    const path = `/consultations/${(await owner.ask()).body.id}`;
    const replies = await Promise.all([vet.call("POST", `${path}/accept`), owner.call("POST", `${path}/cancel`)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    await owner.call("POST", `${path}/end`);
  }
});

test("an offer larger than one notification crosses between processes", async () => {
  const { owner, vet } = await activeCall(servers[0], servers[1]);
  const signal = { kind: "offer", connection: 1, round: 1, sdp: "é".repeat(20_000) };
  owner.socket.send({ type: "room:signal", signal });
  expect((await vet.socket.next("room:signal")).signal).toEqual(signal);
});
