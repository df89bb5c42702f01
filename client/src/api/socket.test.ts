import { CLOSE_CODES } from "@senior-pet-care/core";
import { expect, test } from "vitest";
import { createSocket } from "./socket";
import { manualClock } from "./testing/manual-clock";

const SERVER_MS = 1_800_000_000_000;

async function signedInSocket() {
  const clock = manualClock();
  const opened = [];
  const socket = createSocket({
    openWebSocket() {
      const raw = { sent: [], send: (text) => raw.sent.push(JSON.parse(text)), close: () => (raw.closed = true) };
      opened.push(raw);
      return raw;
    },
    accessToken: async () => "held",
    refreshAccessToken: async () => "fresh",
    clock,
    random: () => 1,
  });
  const receive = (frame) => opened.at(-1).onmessage({ data: JSON.stringify(frame) });
  await clock.pass(0);
  opened[0].onopen();
  receive({ type: "ready", now: SERVER_MS, open: null });
  return { clock, socket, opened, receive, serverNow: () => clock.now() + socket.clockOffsetMs };
}

test("a quiet socket is pinged, and replaced when no answer comes", async () => {
  const { clock, socket, opened } = await signedInSocket();
  await clock.pass(12_000);
  expect(opened[0].sent).toEqual([{ type: "auth", token: "held" }, { type: "ping" }]);
  await clock.pass(5500);
  expect([opened[0].closed, opened.length, socket.isOpen]).toEqual([true, 2, false]);
});

test("a refused token is refreshed for the next attempt", async () => {
  const { clock, opened } = await signedInSocket();
  opened[0].onclose({ code: CLOSE_CODES.unauthenticated });
  await clock.pass(500);
  opened[1].onopen();
  expect(opened[1].sent).toEqual([{ type: "auth", token: "fresh" }]);
});

test("in a call, an attempt that hangs is replaced every 2 s, until the socket is stopped", async () => {
  const { clock, socket, opened } = await signedInSocket();
  socket.setInCall(true);
  socket.reconnect();
  await clock.pass(4100);
  expect(opened).toHaveLength(4);
  socket.stop();
  await clock.pass(60_000);
  expect(opened.map(({ closed }) => closed)).toEqual([true, true, true, true]);
});

test("a frame from a newer server is ignored", async () => {
  const { socket, receive } = await signedInSocket();
  const types = [];
  socket.onFrame(({ type }) => types.push(type));
  receive({ type: "invented-later" });
  receive({ type: "pong", now: SERVER_MS });
  expect(types).toEqual(["pong"]);
});

test("the server's time is not set back by a late frame", async () => {
  const { clock, receive, serverNow } = await signedInSocket();
  await clock.pass(3000);
  receive({ type: "pong", now: SERVER_MS + 1000 });
  expect(serverNow()).toBe(SERVER_MS + 3000);
});

test.for([3_600_000, -3_600_000])("the server's time is right again after the clock jumps by %i ms", async (byMs) => {
  const { clock, receive, serverNow } = await signedInSocket();
  clock.jump(byMs);
  receive({ type: "pong", now: SERVER_MS });
  expect(serverNow()).toBe(SERVER_MS);
});
