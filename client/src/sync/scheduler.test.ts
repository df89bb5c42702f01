import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { Unreachable } from "@/api/errors";
import { createScheduler, PULL_INTERVAL_MS, type SyncActivity } from "./scheduler";

function setUp({ pages = 1 } = {}) {
  const world = { online: true, serverUp: true, calls: [] as string[], pushedAtMs: [] as number[] };
  const activities: SyncActivity["status"][] = [];
  const scheduler = createScheduler({
    exchange: {
      async push() {
        world.calls.push("push");
        world.pushedAtMs.push(Date.now());
        if (!world.serverUp) throw new Unreachable();
      },
      async pullPage() {
        world.calls.push("pull");
        return --pages > 0;
      },
    },
    isOnline: () => world.online,
    random: () => 0,
    onActivity: ({ status }) => activities.push(status),
  });
  return { world, activities, scheduler };
}

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

describe("the sync scheduler", () => {
  it("sends waiting changes between the pages of a long history", async () => {
    const { world, activities, scheduler } = setUp({ pages: 2 });
    scheduler.syncNow();
    await vi.advanceTimersByTimeAsync(0);
    expect(world.calls).toEqual(["push", "pull", "push", "pull"]);
    expect(activities).toEqual(["fetching-history", "idle"]);
  });

  it("runs once more for any number of edits made during a run", async () => {
    const { world, scheduler } = setUp();
    for (let edit = 0; edit < 5; edit++) scheduler.syncNow();
    await vi.advanceTimersByTimeAsync(0);
    expect(world.pushedAtMs).toHaveLength(2);
  });

  it("backs off to a minute while the server is away, then returns to its usual pace", async () => {
    const { world, activities, scheduler } = setUp();
    world.serverUp = false;
    scheduler.syncNow();
    await vi.advanceTimersByTimeAsync(123_000);
    expect(activities.at(-1)).toBe("failing");
    world.serverUp = true;
    await vi.advanceTimersByTimeAsync(60_000 + PULL_INTERVAL_MS);
    expect(world.pushedAtMs.map((ms) => ms / 1000)).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183, 213]);
    expect(activities.at(-1)).toBe("idle");
  });

  it("is not idle after a break until a run that began after the break has ended", async () => {
    const { activities, scheduler } = setUp();
    scheduler.syncNow();
    scheduler.checkAgain();
    await vi.advanceTimersByTimeAsync(0);
    expect(activities).toEqual(["checking", "idle"]);
  });

  it("makes no request offline, or after it is stopped", async () => {
    const { world, scheduler } = setUp();
    world.online = false;
    scheduler.syncNow();
    await vi.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
    expect(world.calls).toEqual([]);
    world.online = true;
    scheduler.syncNow();
    scheduler.stop();
    await vi.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
    expect(world.calls).toEqual(["push"]);
  });
});
