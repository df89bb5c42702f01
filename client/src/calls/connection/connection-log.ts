import { SECOND_MS } from "@senior-pet-care/core";
import { z } from "zod";
import type { Clock } from "@/platform/clock";
import type { DeviceMemory } from "@/platform/storage/device-memory";

const KEY = "connection-log";
const MOST_LINES = 400;
const LONGEST_LINE = 200;
/** Events come in bursts, and a call that is connecting has no time for the disk. */
const SAVE_AFTER_MS = SECOND_MS;
/** IPv4 and IPv6. WebRTC's errors can quote a line of a description. */
const ADDRESS = /\d{1,3}(\.\d{1,3}){3}|[\da-f]{0,4}(:[\da-f]{0,4}){2,7}/gi;

/** Notes one connection event. It must hold nothing about a person or a pet. */
export type Log = (event: string, error?: unknown) => void;

export function readConnectionLog(device: DeviceMemory): string[] {
  return z.array(z.string()).parse(JSON.parse(device.read(KEY) ?? "[]"));
}

/** Keeps the latest events on the device, for a user to copy when a call went wrong. */
export function createConnectionLog(device: DeviceMemory, clock: Clock, now: () => number): Log {
  const unsaved: string[] = [];
  const save = (): void =>
    device.write(KEY, JSON.stringify([...readConnectionLog(device), ...unsaved.splice(0)].slice(-MOST_LINES)));

  return (event, error) => {
    const text = error === undefined ? event : `${event}: ${String(error as Error)}`;
    const line = `${new Date(now()).toISOString()} ${text.replace(ADDRESS, "[address]").slice(0, LONGEST_LINE)}`;
    if (unsaved.push(line) === 1) clock.after(SAVE_AFTER_MS, save);
  };
}
