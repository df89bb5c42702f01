import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DAY_MS, HOUR_MS, MINUTE_MS, petIdOf, RECORD_KINDS, recordKey, type AnyRow } from "@senior-pet-care/core";
import fc from "fast-check";
import { afterAll, beforeAll, expect, it } from "vitest";
import { Unreachable } from "@/api/errors";
import type { Store } from "@/store/create-store";
import { contentsOf } from "@/store/testing/contents";
import { doseDraft, logDraft, petDraft, reminderDraft } from "@/store/testing/drafts";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { httpAs, syncFully } from "./testing/test-device";
import { Killed, openUnreliableDevice, type UnreliableDevice } from "./testing/unreliable-device";

const STEPS = 250;
const CLOCK_ERRORS_MS = [0, -2 * DAY_MS, 3 * HOUR_MS];
const NETWORK = [undefined, undefined, undefined, undefined, "reply-lost", "request-lost", "request-late"] as const;
// A fast clock is most dangerous when it sends a change twice.
const FAST_CLOCK_NETWORK = [undefined, undefined, "reply-lost", "reply-lost", "request-lost", "request-late"] as const;
const DATES = ["2025-06-01", "2026-03-01"];

let server: TestServer;
const folder = mkdtempSync(join(tmpdir(), "convergence-"));
beforeAll(async () => void (server = await startTestServer({ now: "2026-03-10T12:00:00Z" })));
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

/** Every write carries a mark of its own, so a row tells which write it came from. */
function markOf(row: AnyRow) {
  return "name" in row ? row.name : "title" in row ? row.title : "label" in row ? row.label : row.note;
}

/** What the devices told their users was saved or deleted. */
class History {
  writes: { row: AnyRow; replaced: string | null; earliestStampMs: number }[] = [];
  deletedIds = new Set<string>();
  marks = 0;
}

async function edit(store: Store, history: History, pick: <Item>(items: Item[]) => Item) {
  const before = await contentsOf(store);
  const [pet, reminder] = [pick(before.pets), pick(before.reminders)];
  const mark = `write ${++history.marks}`;
  const save = async (saving: Promise<AnyRow>) => {
    const row = await saving;
    const replaced = Object.values(before)
      .flat()
      .find((old) => recordKey(old) === recordKey(row));
    const earliestStampMs = Math.min(Date.parse(row.updatedAt), server.clock.now() - MINUTE_MS / 2);
    history.writes.push({ row, replaced: replaced ? markOf(replaced) : null, earliestStampMs });
  };
  const remove = (id: string, deleting: Promise<void>) => deleting.then(() => void history.deletedIds.add(id));

  if (before.pets.length < 2) return save(store.savePet(petDraft({ name: mark })));
  if (before.reminders.length < 2) return save(store.saveReminder(reminderDraft(pet.id, { title: mark })));
  const often = [
    () => save(store.savePet({ ...pet, name: mark })),
    () => save(store.saveReminder({ ...reminder, title: mark })),
    () => save(store.saveLog(logDraft(pet.id, { date: pick(DATES), note: mark }))),
    () => save(store.saveDose(doseDraft(reminder, { date: pick(DATES), label: mark }))),
  ];
  const seldom = [
    () => remove(pet.id, store.deletePet(pet.id)),
    () => remove(reminder.id, store.deleteReminder(reminder.id)),
  ];
  return pick([...Array<typeof often>(6).fill(often).flat(), ...seldom])();
}

/** A saved write may be missing only because of a later write or a delete. */
function expectNothingLost(history: History, rows: AnyRow[]) {
  const final = new Map(rows.map((row) => [recordKey(row), row]));
  for (const { row, replaced, earliestStampMs } of history.writes) {
    const winner = final.get(recordKey(row));
    if (history.deletedIds.has(petIdOf(row)) || history.deletedIds.has(recordKey(row))) {
      expect(winner, `${markOf(row)} came back after a delete`).toBeUndefined();
      continue;
    }
    expect(winner, `${markOf(row)} vanished`).toBeDefined();
    expect(markOf(winner!), `${markOf(row)} lost to the row that it edited`).not.toBe(replaced);
    expect(Date.parse(winner!.updatedAt), `${markOf(row)} lost to an earlier write`).toBeGreaterThanOrEqual(
      earliestStampMs,
    );
  }
  expect(history.writes.map(({ row }) => markOf(row))).toEqual(expect.arrayContaining(rows.map(markOf)));
}

it.each([1, 2, 3, 4])(
  "three devices converge through offline edits, deletes, lost replies, kills and wrong clocks (seed %i)",
  async (seed) => {
    const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 12 });
    const pick = <Item>(items: readonly Item[]) => items[draws.pop()! % items.length]!;
    const owner = await server.signIn();
    const history = new History();
    const devices: UnreliableDevice[] = [];
    for (const errorMs of CLOCK_ERRORS_MS) {
      const path = join(folder, `${seed}-${errorMs}.db`);
      devices.push(await openUnreliableDevice(path, httpAs(server, owner), () => server.clock.now() + errorMs));
    }

    async function settleAndCheck() {
      for (const device of [...devices, ...devices]) {
        device.faults = {};
        await syncFully(device.exchange);
      }
      const onServer = (await owner.call("GET", "/sync?cursor=0")).body;
      const byKey = (rows: AnyRow[]) => new Map(rows.map((row) => [recordKey(row), row]));
      for (const { store } of devices) {
        const contents = await contentsOf(store);
        for (const kind of RECORD_KINDS) expect(byKey(contents[kind])).toEqual(byKey(onServer[kind]));
        expect(await store.unsentCount()).toBe(0);
      }
      expectNothingLost(
        history,
        RECORD_KINDS.flatMap((kind) => onServer[kind]),
      );
    }

    for (let step = 1; step <= STEPS; step++) {
      server.clock.advance(MINUTE_MS);
      const device = pick(devices);
      const editHere = () => edit(device.store, history, pick);
      device.faults = {
        network: pick(device === devices[2] ? FAST_CLOCK_NETWORK : NETWORK),
        statementsLeft: pick([true, ...Array<boolean>(6).fill(false)]) ? pick([...Array(14).keys()]) : undefined,
        inFlight: pick([editHere, undefined, undefined]),
      };
      const deliverLate = async () => device.lateRequests.shift()?.();
      const { push, pullPage } = device.exchange;
      const sync = () => syncFully(device.exchange);
      await pick([editHere, editHere, editHere, push, sync, sync, pullPage, deliverLate])().catch(async (error) => {
        // A fast clock's request that outlives the app cannot be ordered: see docs/sync.md.
        if (error instanceof Killed && device === devices[2]) device.lateRequests.length = 0;
        if (error instanceof Killed) await device.relaunch();
        else if (!(error instanceof Unreachable)) throw error;
      });
      if (step % 25 === 0) await settleAndCheck();
    }
    expect(history.writes.length).toBeGreaterThan(50);
    await Promise.all(devices.map(({ store }) => store.close()));
  },
);
