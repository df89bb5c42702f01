import { addCalendarDays, HOUR_MS, MAX_RECORDS_PER_PUSH, Refusal } from "@senior-pet-care/core";
import type { AxiosInstance } from "axios";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { TimedOut } from "@/api/errors";
import { contentsOf } from "@/store/testing/contents";
import { ALL_DAYS, logDraft, petDraft } from "@/store/testing/drafts";
import { startTestServer, type TestServer, type TestUser } from "../../../server/src/testing";
import { openDevice } from "./testing/test-device";

const NEXT_YEAR = "2027-03-10";
let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: "2026-03-10T12:00:00Z" })));
afterAll(() => server.close());

const device = (user?: TestUser, now = server.clock.now) => openDevice(server, user, { now });

describe("a refused change", () => {
  it("is set aside with its content and the reason, and blocks nothing", async () => {
    const { owner, store, sync } = await device();
    const pet = await store.save("pets", petDraft());
    await store.save("logs", logDraft(pet.id, { date: NEXT_YEAR, note: "Off her food" }));
    await store.save("logs", logDraft(pet.id));
    await sync();
    expect(await store.refusedChanges()).toMatchObject([
      { row: { note: "Off her food" }, message: "That day is in the future" },
    ]);
    expect((await owner.call("GET", `/pets/${pet.id}/logs`)).body).toMatchObject([{ date: "2026-03-10" }]);
    expect([await store.unsentCount(), await store.nextBatch("")]).toEqual([1, []]);
  });

  it("returns to the server's latest row when it is discarded", async () => {
    const first = await device();
    const pet = await first.store.save("pets", petDraft());
    await first.sync();
    await first.store.save("pets", { ...pet, birthDate: NEXT_YEAR });
    await first.sync();
    const second = await device(first.owner);
    await second.sync();
    await second.store.save("pets", { ...pet, name: "Miso" });
    await second.sync();
    await first.sync();
    expect(await first.store.pet(pet.id)).toMatchObject({ birthDate: NEXT_YEAR });

    await first.store.discardRefused((await first.store.refusedChanges())[0]!);
    expect(await contentsOf(first.store)).toEqual(await contentsOf(second.store));
    expect(await first.store.unsentCount()).toBe(0);
  });

  it("goes through, with what depends on it, once it is corrected", async () => {
    const { store, sync } = await device();
    const pet = await store.save("pets", petDraft({ birthDate: NEXT_YEAR }));
    await store.save("logs", logDraft(pet.id));
    await sync();
    expect(await store.refusedChanges()).toHaveLength(2);
    await store.save("pets", { ...pet, birthDate: "2012-06-01" });
    await sync();
    expect(await store.unsentCount()).toBe(0);
  });

  it("is singled out when a whole request is turned down", async () => {
    const { store, http, sync } = await device();
    const post = http.post.bind(http);
    vi.spyOn(http, "post").mockImplementation((async (url, body) => {
      if (JSON.stringify(body).includes("Huge")) throw new Refusal("too-large", "The request is too large.");
      return post(url, body);
    }) as AxiosInstance["post"]);
    for (const name of ["A", "B", "Huge", "C", "D"]) await store.save("pets", petDraft({ name }));
    await sync();
    expect(await store.refusedChanges()).toMatchObject([{ row: { name: "Huge" } }]);
    expect(await store.unsentCount()).toBe(1);
  });
});

describe("an exchange", () => {
  it("brings two devices to the same row when their stamps are equal", async () => {
    const frozen = () => Date.parse("2026-03-10T11:00:00Z");
    const first = await device(undefined, frozen);
    const second = await device(first.owner, frozen);
    const pet = await first.store.save("pets", petDraft());
    await first.sync();
    await second.sync();
    await first.store.save("logs", logDraft(pet.id, { mood: 1 }));
    await second.store.save("logs", logDraft(pet.id, { mood: 5 }));
    for (const { sync } of [first, second, first]) await sync();
    expect(await second.store.logs(ALL_DAYS)).toHaveLength(1);
    expect(await contentsOf(first.store)).toEqual(await contentsOf(second.store));
  });

  it("keeps a fast clock's later edit when the request that it gave up on arrives after all", async () => {
    const { store, http, sync } = await device(undefined, () => server.clock.now() + HOUR_MS);
    const pet = await store.save("pets", petDraft({ name: "Earlier" }));
    const post = vi.spyOn(http, "post").mockRejectedValueOnce(new TimedOut());
    await expect(sync()).rejects.toThrow(TimedOut);
    await store.save("pets", { ...pet, name: "Later" });
    await sync();
    await http.post(...post.mock.calls[0]!);
    await sync();
    expect(await store.pets()).toMatchObject([{ name: "Later" }]);
  });

  it("sends a long backlog of the largest logs in requests that the server accepts", async () => {
    const { store, http, sync } = await device();
    const post = vi.spyOn(http, "post");
    const pet = await store.save("pets", petDraft());
    for (let day = 0; day < MAX_RECORDS_PER_PUSH + 20; day++) {
      const medsGiven = day < 20 ? Array<string>(100).fill("💊".repeat(250)) : [];
      await store.save("logs", logDraft(pet.id, { date: addCalendarDays("2025-01-01", day), medsGiven }));
    }
    await sync();
    expect(await store.unsentCount()).toBe(0);
    expect(post.mock.settledResults.filter(({ type }) => type === "rejected")).toEqual([]);
  });

  it("merges a day that a new device logged before its history arrived", async () => {
    const first = await device();
    const pet = await first.store.save("pets", petDraft());
    await first.store.save("logs", logDraft(pet.id, { date: "2020-01-01", note: "Limping" }));
    await first.sync();
    const { store, exchange } = await device(first.owner);
    await exchange.pullPage();
    await store.save("logs", logDraft(pet.id, { date: "2020-01-01", note: "Sick" }));

    while (await store.households().then(([{ checkedAtMs }]) => checkedAtMs === null)) await exchange.pullPage();

    expect((await store.log(pet.id, "2020-01-01")).note).toMatch(/Limping\s+Sick/);
  });

  it("asks for a smaller page after one takes too long", async () => {
    const { http, exchange } = await device();
    await exchange.pullPage();
    await exchange.pullPage();
    const get = vi.spyOn(http, "get").mockRejectedValueOnce(new TimedOut());
    await expect(exchange.pullPage()).rejects.toThrow(TimedOut);
    await exchange.pullPage();
    expect(get.mock.calls.map(([, config]) => config?.params)).toMatchObject([{ limit: 10_000 }, { limit: 2500 }]);
  });

  it("gets a backlog over a link that is too slow to carry it in one request", async () => {
    const { store, http, exchange } = await device();
    const post = http.post.bind(http);
    vi.spyOn(http, "post").mockImplementation((async (url, body) => {
      if (JSON.stringify(body).length > 6000) throw new TimedOut();
      return post(url, body);
    }) as AxiosInstance["post"]);
    const pet = await store.save("pets", petDraft());
    for (let day = 0; day < 30; day++) {
      await store.save("logs", logDraft(pet.id, { date: addCalendarDays("2026-01-01", day) }));
    }
    await expect(exchange.push()).rejects.toThrow(TimedOut);
    await Promise.allSettled([exchange.push()]);
    expect(await store.unsentCount()).toBe(0);
  });

  it.each([
    [-1, "Update the app"],
    [1, "The server needs an update"],
  ])("keeps its outbox and its place when its format is %i from the server's", async (step, message) => {
    const { store, http, exchange, sync } = await device();
    await store.save("pets", petDraft());
    const before = await store.households();
    const interceptor = http.interceptors.request.use((config) => {
      if (config.url === "/sync") (config.data ?? config.params).format += step;
      return config;
    });
    for (const half of [exchange.push, exchange.pullPage]) await expect(half()).rejects.toThrow(message);
    expect([await store.waitingCount(), await store.households()]).toEqual([1, before]);
    http.interceptors.request.eject(interceptor);
    await sync();
    expect(await store.unsentCount()).toBe(0);
  });

  it("brings the name, units and clinic to another device, each as it was last set", async () => {
    const first = await device();
    const second = await device(first.owner);
    await first.store.save("profiles", { clinicPhone: "555 0123 ext. 4", displayName: "Owner" });
    await second.store.save("profiles", { weightUnit: "lb" });
    for (const { sync } of [first, second, first]) await sync();
    const profile = { clinicPhone: "555 0123 ext. 4", displayName: "Owner", weightUnit: "lb" };
    for (const { store } of [first, second])
      await vi.waitFor(() => expect(store.profile.getState()).toMatchObject(profile));
    expect((await server.signIn(first.owner.email)).user.displayName).toBe("Owner");
  });

  it("keeps its changes when a captive portal answers in the server's place", async () => {
    const { store, http, sync } = await device();
    await store.save("pets", petDraft());
    vi.spyOn(http, "post").mockResolvedValueOnce({ data: "<html>Sign in to the Wi-Fi</html>" });
    await expect(sync()).rejects.toThrow();
    expect(await store.nextBatch("")).toHaveLength(1);
  });
});
