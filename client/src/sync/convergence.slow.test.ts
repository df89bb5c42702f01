import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DAY_MS, HOUR_MS, isRefusal, MINUTE_MS } from "@senior-pet-care/core";
import fc from "fast-check";
import { afterAll, beforeAll, expect, it, vi } from "vitest";
import { Unreachable } from "@/api/errors";
import { contentsOf } from "@/store/testing/contents";
import { doseDraft } from "@/store/testing/drafts";
import { letCarersRelay } from "../../../server/src/carers/ending";
import { addCarer } from "../../../server/src/carers/testing/add-carer";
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
beforeAll(async () => {
  server = await startTestServer({ now: "2026-03-10T12:00:00Z" });
  vi.spyOn(server.context.mailer, "send").mockResolvedValue();
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

it.each(SEEDS)(
  "devices lose nothing through stale forms, lost and repeated requests, kills, wrong clocks, restores, and carers who join and leave (seed %i)",
  { timeout: 300_000 },
  async (seed) => {
    const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 30 });
    const pick = <Item>(items: readonly Item[]) => items[draws.pop()! % items.length]!;
    const owner = await server.signIn();
    const story = new CareStory(pick);
    const devices: UnreliableDevice[] = [];
    for (const [index, user] of [owner, owner, await server.signIn(), await server.signIn()].entries()) {
      const clock = { errorMs: CLOCK_ERRORS_MS[index]! };
      const now = () => server.clock.now() + clock.errorMs;
      const device = await openUnreliableDevice(
        join(folder, `${seed}-${index}.db`),
        httpAs(server, user),
        user.id,
        now,
      );
      devices.push(Object.assign(device, { clock, openForms: [], user, care: null }));
    }
    const members = () => devices.filter(({ user, care }) => user === owner || care);
    const comings = { joined: 0, left: 0 };
    let restore = await backUp(server, owner.id);

    async function settleAndCheck() {
      for (const device of [...devices, ...devices, ...devices]) {
        device.faults = {};
        await syncFully(device.exchange);
      }
      const onServer = await pullRows(owner);
      for (const { store } of members()) {
        expect(await store.refusedChanges()).toEqual([]);
        expect(await contentsOf(store)).toEqual(onServer);
        expect(await store.unsentCount()).toBe(0);
      }
      story.expectKept(onServer);
    }

    async function takeOn(device) {
      device.care = await addCarer(server, owner, { carer: device.user });
      device.exchange.askForHouseholds();
      comings.joined += 1;
    }

    /** All that the carer sent stays. One dose is recorded too late to be sent, and must be shown to them. */
    async function leave(device) {
      await settleAndCheck();
      const { store, user, care } = device;
      const [reminder] = await store.reminders();
      const late = reminder ? [await store.save("doses", doseDraft(reminder))] : [];
      await pick([owner, user]).call("DELETE", `/carers/${care.invitationId}`);
      Object.assign(device, { care: null, openForms: [] });
      await syncFully(device.exchange);
      expect(Object.values(await contentsOf(store)).flat()).toEqual([]);
      expect((await store.endedCare()).at(-1).unsent.map(({ row }) => row)).toEqual(late);
      comings.left += 1;
    }

    await takeOn(devices[2]);
    for (let step = 1; step <= STEPS; step++) {
      server.clock.advance(MINUTE_MS);
      if (step % 40 === 20) {
        const carer = pick(devices.slice(2));
        await (carer.care ? leave(carer) : takeOn(carer));
      }
      const device = pick(members());
      const saveForm = async () => {
        try {
          await device.openForms.shift()?.(device.store);
        } catch (error) {
          if (!isRefusal(error, "deleted")) throw error;
        }
      };
      const openForm = async () =>
        void (device.openForms = [await story.openForm(device.store, { isOwner: !device.care })]);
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
          // The operator's command does this. After a power cut or a failover, nothing does.
          if (pick([true, false, false])) await letCarersRelay(server.context);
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
    expect(Math.min(comings.joined - 1, comings.left)).toBeGreaterThan(0);
    expect(story.saves).toBeGreaterThan(50);
    await Promise.all(devices.map(({ store }) => store.close()));
  },
);
