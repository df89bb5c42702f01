import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DAY_MS, HOUR_MS, isRefusal, MINUTE_MS } from "@senior-pet-care/core";
import fc from "fast-check";
import { afterAll, beforeAll, expect, it } from "vitest";
import { Unreachable } from "@/api/errors";
import { contentsOf } from "@/store/testing/contents";
import { pullRows } from "../../../server/src/records/testing/rows";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { syncFully } from "./exchange";
import { CareStory } from "./testing/care-story";
import { backUp, httpAs } from "./testing/test-device";
import { Killed, openUnreliableDevice, type UnreliableDevice } from "./testing/unreliable-device";

const STEPS = 300;
const SEEDS = (process.env.SYNC_SEEDS ?? "1,2,3,4").split(",").map(Number);
const CLOCK_ERRORS_MS = [0, -2 * DAY_MS, 3 * HOUR_MS, 365 * DAY_MS];
const NETWORK = [undefined, undefined, undefined, undefined, "reply-lost", "request-lost", "request-late"] as const;

let server: TestServer;
const folder = mkdtempSync(join(tmpdir(), "convergence-"));
beforeAll(async () => void (server = await startTestServer({ now: "2026-03-10T12:00:00Z" })));
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

it.each(SEEDS)(
  "devices lose nothing through stale forms, lost and repeated requests, kills, wrong clocks and restores (seed %i)",
  { timeout: 300_000 },
  async (seed) => {
    const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 30 });
    const pick = <Item>(items: readonly Item[]) => items[draws.pop()! % items.length]!;
    const owner = await server.signIn();
    const story = new CareStory(pick);
    const devices: UnreliableDevice[] = [];
    for (const index of [0, 1, 2]) {
      const clock = { errorMs: CLOCK_ERRORS_MS[index]! };
      const now = () => server.clock.now() + clock.errorMs;
      const device = await openUnreliableDevice(
        join(folder, `${seed}-${index}.db`),
        httpAs(server, owner),
        owner.id,
        now,
      );
      devices.push(Object.assign(device, { clock, openForms: [] }));
    }
    let restore = await backUp(server, owner.id);

    async function settleAndCheck() {
      for (const device of [...devices, ...devices]) {
        device.faults = {};
        await syncFully(device.exchange);
      }
      const onServer = await pullRows(owner);
      for (const { store } of devices) {
        expect(await store.refusedChanges()).toEqual([]);
        expect(await contentsOf(store)).toEqual(onServer);
        expect(await store.unsentCount()).toBe(0);
      }
      story.expectKept(onServer);
    }

    for (let step = 1; step <= STEPS; step++) {
      server.clock.advance(MINUTE_MS);
      const device = pick(devices);
      const saveForm = async () => {
        try {
          await device.openForms.shift()?.(device.store);
        } catch (error) {
          if (!isRefusal(error, "deleted")) throw error;
        }
      };
      const openForm = async () => void (device.openForms = [await story.openForm(device.store)]);
      const edit = () => openForm().then(saveForm);
      const sync = () => syncFully(device.exchange);
      device.faults = {
        network: pick(NETWORK),
        statementsLeft: pick([true, ...Array<boolean>(6).fill(false)]) ? pick([...Array(24).keys()]) : undefined,
        inFlight: pick([edit, undefined, undefined]),
      };
      const seldom = [
        async () => void (device.clock.errorMs = pick(CLOCK_ERRORS_MS)),
        async () => void (restore = await backUp(server, owner.id)),
        async () => {
          // The server stops for a restore, and no request outlives that.
          for (const { lateRequests } of devices) lateRequests.length = 0;
          await restore();
        },
      ];
      const deliverLate = async () => void (await Promise.allSettled([device.lateRequests.shift()?.()]));
      const { push, pullPage } = device.exchange;
      const often = [edit, edit, edit, openForm, saveForm, push, sync, sync, pullPage, deliverLate];
      await pick([...often, ...often, ...often, ...seldom])().catch(async (error) => {
        if (error instanceof Killed) await device.relaunch();
        else if (!(error instanceof Unreachable)) throw error;
      });
      if (step % 50 === 0) await settleAndCheck();
    }
    expect(story.saves).toBeGreaterThan(50);
    await Promise.all(devices.map(({ store }) => store.close()));
  },
);
