import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { openSocket } from "../socket/testing/test-socket";
import { startTestServer, type TestServer } from "../testing";
import { sweepDeadlines } from "./deadlines";
import { acceptedCall, activeCall, clearScene, joinRoom, onlineVet, ownerWithPet } from "./testing/scenes";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => clearScene(server));
afterAll(() => server.close());

/** Closes a socket, and waits until the server has seen it go. */
async function hangUpSocket({ ws, closed }: Awaited<ReturnType<typeof openSocket>>) {
  const before = server.app.websocketServer.clients.size;
  ws.close();
  await closed;
  await expect.poll(() => server.app.websocketServer.clients.size).toBeLessThan(before);
}

test("a request expires after five minutes and not before, across a restart", async () => {
  const [vet, owner] = [await onlineVet(server), await ownerWithPet(server)];
  const path = `/consultations/${(await owner.ask()).body.id}`;
  await server.restart();
  server.clock.advance(270_000);
  await sweepDeadlines(server.context, Infinity);
  const socket = await openSocket(server.socketUrl, await owner.freshToken());
  expect(socket.ready.open.status).toBe("requested");

  server.clock.advance(30_000);
  expect((await vet.call("POST", `${path}/accept`)).body.error).toBe("already-expired");
  expect((await socket.next("request:expired")).consultation.status).toBe("expired");
});

test("an accepted call that one side never joins fails after 60 s, and frees both", async () => {
  const { owner, vet } = await acceptedCall(server);
  await joinRoom(vet.socket);
  server.clock.advance(60_000);
  expect((await owner.socket.next("call:ended")).consultation.status).toBe("failed");
  expect((await vet.call("POST", `/consultations/${(await owner.ask()).body.id}/accept`)).status).toBe(200);
});

test("a side left alone for 60 s has its call ended as lost, at the moment of the loss", async () => {
  const { owner, vet, status } = await activeCall(server);
  vet.socket.send({ type: "room:report", receiving: true });
  await vet.socket.settle();
  await hangUpSocket(owner.socket);
  server.clock.advance(6000);
  vet.socket.send({ type: "room:report", receiving: false });
  await vet.socket.settle();
  const lostByMs = server.context.now();
  server.clock.advance(30_000);
  await sweepDeadlines(server.context, Infinity);
  expect(await status()).toBe("active");
  server.clock.advance(30_000);

  const { consultation } = await vet.socket.next("call:ended");
  expect(consultation).toMatchObject({ status: "ended", endReason: "connection-lost" });
  expect(Date.parse(consultation.endedAt)).toBeGreaterThanOrEqual(Date.parse(consultation.startedAt) + 6000);
  expect(Date.parse(consultation.endedAt)).toBeLessThanOrEqual(lostByMs);
});

test("a hang-up that is reported late keeps its own time, within the call", async () => {
  const endedAfter = async (claimedMs: number) => {
    const { owner, path } = await activeCall(server);
    const startMs = Date.parse((await owner.call("GET", path)).body.startedAt);
    server.clock.advance(20_000);
    const { body } = await owner.call("POST", `${path}/end`, { at: new Date(startMs + claimedMs).toISOString() });
    return Date.parse(body.endedAt) - startMs;
  };
  expect([await endedAfter(6000), await endedAfter(-5000)]).toEqual([6000, 0]);
  expect(await endedAfter(3_600_000)).toBeLessThan(600_000);
});

test.for(["end", "drop", "fail"])("a call without media never connected, also after %s", async (exit) => {
  const { owner, path } = await activeCall(server);
  expect((await owner.call("POST", `${path}/${exit}`)).body.endReason).toBe("not-connected");
});

test("a side without a socket is present while the other reports its media", async () => {
  const [heard, unheard] = [await activeCall(server), await activeCall(server)];
  heard.vet.socket.send({ type: "room:report", receiving: true });
  await heard.vet.socket.settle();
  for (const { owner } of [heard, unheard]) await hangUpSocket(owner.socket);
  server.clock.advance(120_000);
  await unheard.vet.socket.next("call:ended");
  expect(await heard.status()).toBe("active");
});

test("with neither side heard, a call fails only after 60 s of the server's own uptime", async () => {
  const { status } = await activeCall(server);
  await server.stop();
  server.clock.advance(600_000);
  await server.start();
  await sweepDeadlines(server.context, 59_000);
  expect(await status()).toBe("active");
  server.clock.advance(60_000);
  await expect.poll(status, { timeout: 20_000 }).toBe("failed");
});

test("a vet who is silent for 45 s stops counting, and is told on return", async () => {
  const [vet, owner] = [await onlineVet(server), await ownerWithPet(server)];
  await hangUpSocket(vet.socket);
  server.clock.advance(46_000);
  expect((await owner.ask()).body.error).toBe("no-vets");
  const socket = await openSocket(server.socketUrl, await vet.freshToken());
  expect(await socket.next("presence")).toMatchObject({ available: true, lapsed: true });
  expect((await owner.ask()).status).toBe(200);
});

test("withdrawing a vet fails their call, so that the owner can ask for another", async () => {
  const { owner, vet } = await activeCall(server);
  await server.withdrawVet(vet.email);
  expect((await owner.socket.next("call:ended")).consultation).toMatchObject({
    status: "failed",
    endReason: "vet-withdrawn",
  });
});
