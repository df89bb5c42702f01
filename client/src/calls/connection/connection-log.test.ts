import { expect, test } from "vitest";
import { manualClock } from "@/api/testing/manual-clock";
import { createConnectionLog, readConnectionLog } from "./connection-log";

async function logged(write) {
  const [clock, disk] = [manualClock(), new Map()];
  const device = { read: (key) => disk.get(key) ?? null, write: (key, value) => disk.set(key, value) };
  write(createConnectionLog(device, clock, () => 0));
  await clock.pass(1000);
  return readConnectionLog(device);
}

test("an error is kept without the addresses that it quotes", async () => {
  const error = new Error("Bad line: 192.0.2.7 2001:db8::1f fe80:0:0:0:1:2:3:4 ::1");
  expect(await logged((log) => log("answering failed", error))).toEqual([
    "1970-01-01T00:00:00.000Z answering failed: Error: Bad line: [address] [address] [address] [address]",
  ]);
});

test("only the latest lines are kept", async () => {
  const lines = await logged((log) => Array.from({ length: 500 }, (_, number) => log(`event ${number}`)));
  expect([lines.length, lines.at(-1)]).toEqual([400, expect.stringContaining("event 499")]);
});
