import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@senior-pet-care/core";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { Unreachable } from "@/api/errors";
import { cut, loseReply } from "@/api/testing/network";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { startPhone } from "./testing/test-phone";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const newEmail = () => `${randomUUID()}@example.com`;
const canRefresh = async (refreshToken: string) =>
  (await server.call("POST", "/auth/refresh", { refreshToken })).status === 200;

async function ownerWithUnsentPet() {
  const phone = await startPhone(server.url);
  const app = await phone.launch();
  const email = newEmail();
  const { id } = await app.signIn(email);
  await app.store().save("pets", { name: "Biscuit", species: "dog", birthDate: "2012-06-01" });
  const { refreshToken } = JSON.parse(phone.os.keychain.get("tokens")!);
  return { ...phone, app, email, id, refreshToken };
}

async function ownerWhoseRefreshWasRefused() {
  const owner = await ownerWithUnsentPet();
  server.clock.advance(400 * DAY_MS);
  await expect(owner.app.server.http.put("/account", { displayName: "Ann" })).rejects.toThrow();
  await owner.app.settled();
  return owner;
}

describe("starting", () => {
  test("the app opens signed in with no request, and keeps tokens only in the keychain", async () => {
    const { launch, network, os, id, refreshToken } = await ownerWithUnsentPet();
    network.requests.length = 0;
    const app = await launch();
    expect(app.startup.state.getState()).toEqual({ userId: id, phase: "ready" });
    expect(await app.store().pets()).toHaveLength(1);
    expect(network.requests).toEqual([]);
    expect([...os.storage.values()].join()).not.toContain(refreshToken);
  });

  test("a reinstalled app ends the sign-in that the keychain kept", async () => {
    const { launch, os, refreshToken } = await ownerWithUnsentPet();
    os.storage.clear();
    const app = await launch();
    await app.account.catchUp();
    expect(app.user()).toBeNull();
    expect(os.keychain.size).toBe(0);
    expect(await canRefresh(refreshToken)).toBe(false);
  });

  test("a name set on another device arrives with the next refresh, and restarts nothing", async () => {
    const { app, email } = await ownerWithUnsentPet();
    const store = app.store();
    await (await server.signIn(email)).call("PUT", "/account", { displayName: "Ann" });
    await app.server.refreshAccessToken();
    await app.settled();
    expect(app.user()?.displayName).toBe("Ann");
    expect(app.store()).toBe(store);
  });
});

describe("signing in", () => {
  test("resumes at the code if the app closes, and at the address once the code has expired", async () => {
    const { launch, os } = await startPhone(server.url);
    const email = newEmail();
    await (await launch()).account.requestCode(email);
    expect((await launch()).account.resumeSignIn()).toEqual({ email, awaitsCode: true });
    os.clockAheadMs = 10 * MINUTE_MS;
    expect((await launch()).account.resumeSignIn()).toEqual({ email, awaitsCode: false });
  });

  test("works with the same code after the reply was lost, even if the app closed", async () => {
    const { launch, network } = await startPhone(server.url);
    const [app, email] = [await launch(), newEmail()];
    await app.account.requestCode(email);
    network.faults.set("POST /auth/verify", loseReply);
    await expect(app.signIn(email)).rejects.toBeInstanceOf(Unreachable);
    network.faults.clear();

    expect((await server.call("POST", "/auth/verify", { email, code: "000000" })).status).toBe(401);
    expect(await (await launch()).signIn(email)).toMatchObject({ role: "owner" });
  });

  test("goes on to the code when someone else has used up the address's requests", async () => {
    const app = await (await startPhone(server.url)).launch();
    const email = newEmail();
    for (let asked = 0; asked < 15; asked++) await server.call("POST", "/auth/request-code", { email });
    expect(await app.account.requestCode(email)).toBe("already-sent");
    expect(await app.signIn(email)).toMatchObject({ role: "owner" });
  });
});

describe("an account that a restored backup lacks", () => {
  async function ownerLostByRestore() {
    const owner = await ownerWithUnsentPet();
    await server.context.db.execute(sql`delete from users where id = ${owner.id}`);
    await expect(owner.app.server.refreshAccessToken()).rejects.toMatchObject({ code: "unauthenticated" });
    await owner.app.account.catchUp();
    await owner.app.settled();
    return owner;
  }

  test("keeps its data and alerts under the address's new id, until that signs out", async () => {
    const { app, launch, os, email, id, hasDataOf } = await ownerLostByRestore();
    expect((await app.signIn(email)).id).not.toBe(id);
    expect(os.alerts).toContain(id);

    const relaunched = await launch();
    expect(await relaunched.store().pets()).toMatchObject([{ name: "Biscuit" }]);
    await relaunched.account.signOut();
    await relaunched.settled();
    expect(hasDataOf(id)).toBe(false);
  });

  test("gives its data to no other address, and still has it afterwards", async () => {
    const { app, email } = await ownerLostByRestore();
    await app.signIn(newEmail());
    expect(await app.store().pets()).toEqual([]);
    await app.account.signOut();
    await app.signIn(email);
    expect(await app.store().pets()).toHaveLength(1);
  });

  test("neither moves nor loses its data until the server has said that it was not deleted", async () => {
    const { app, network, email, id, hasDataOf } = await ownerLostByRestore();
    await app.account.requestCode(email);
    network.faults.set("POST /auth/account-status", cut);
    await expect(app.signIn(email)).rejects.toBeInstanceOf(Unreachable);
    await app.settled();
    expect([app.user(), hasDataOf(id)]).toEqual([null, true]);

    network.faults.clear();
    await app.signIn(email);
    expect(await app.store().pets()).toHaveLength(1);
  });
});

describe("a refused refresh", () => {
  test("signs out, but keeps unsent changes and alerts for that user's next sign-in", async () => {
    const { app, launch, os, email, id } = await ownerWhoseRefreshWasRefused();
    expect(app.user()).toBeNull();
    expect(app.running.size).toBe(0);

    const relaunched = await launch();
    expect(os.alerts).toEqual(new Set([id]));
    expect(relaunched.account.displacedBy(email)).toBeNull();
    await relaunched.signIn(email);
    expect(await relaunched.store().unsentCount()).toBe(1);
  });

  test("then another account is warned, cancels those alerts and sees none of the data", async () => {
    const { app, os, email, id, hasDataOf } = await ownerWhoseRefreshWasRefused();
    const otherEmail = newEmail();
    expect(app.account.displacedBy(otherEmail)).toBe(email);
    const other = await app.signIn(otherEmail);
    expect(os.alerts).toEqual(new Set([other.id]));
    expect(await app.store().pets()).toEqual([]);
    expect(hasDataOf(id)).toBe(true);
  });

  test("then a wrong code for another account leaves the alerts set", async () => {
    const { app, os, id } = await ownerWhoseRefreshWasRefused();
    await expect(app.account.signIn(newEmail(), "123456")).rejects.toThrow("Code invalid or expired");
    await app.settled();
    expect(os.alerts).toEqual(new Set([id]));
  });
});

describe("signing out", () => {
  test("clears the store, the alerts and the tokens, and ends the sign-in on the server", async () => {
    const { app, os, email, id, hasDataOf, refreshToken } = await ownerWithUnsentPet();
    await app.account.signOut();
    await app.settled();
    expect([hasDataOf(id), os.alerts.size, os.keychain.size, app.running.size]).toEqual([false, 0, 0, 0]);
    expect([...os.storage.values()].join()).not.toContain(email);
    expect(await canRefresh(refreshToken)).toBe(false);
  });

  test("works offline, and the server hears of it after a restart", async () => {
    const { app, launch, network, id, hasDataOf, refreshToken } = await ownerWithUnsentPet();
    network.faults.set("*", cut);
    await app.account.signOut();
    await app.settled();
    expect(hasDataOf(id)).toBe(false);

    network.faults.clear();
    const relaunched = await launch();
    await expect(relaunched.server.accessToken()).rejects.toMatchObject({ code: "unauthenticated" });
    await relaunched.account.catchUp();
    expect(await canRefresh(refreshToken)).toBe(false);
  });

  test("can keep unsent changes, silent and unseen, for that address's next sign-in", async () => {
    const { app, launch, network, os, email, refreshToken } = await ownerWithUnsentPet();
    network.faults.set("*", cut);
    await app.account.signOut({ keepData: true });
    await app.settled();
    expect([app.user(), os.alerts.size]).toEqual([null, 0]);

    network.faults.clear();
    const relaunched = await launch();
    await relaunched.signIn(newEmail());
    expect(await canRefresh(refreshToken)).toBe(false);
    expect(await relaunched.store().pets()).toEqual([]);
    await relaunched.account.signOut();
    await relaunched.signIn(email);
    expect(await relaunched.store().unsentCount()).toBe(1);
    expect(relaunched.account.state.getState().kept).toEqual([]);
  });

  test("an unsent sign-out does not end the sign-in that follows it", async () => {
    const { app, network, email, refreshToken } = await ownerWithUnsentPet();
    network.faults.set("*", cut);
    await app.account.signOut();
    network.faults.clear();
    await app.signIn(email);
    await app.account.catchUp();
    expect(await canRefresh(refreshToken)).toBe(false);
    await expect(app.server.refreshAccessToken()).resolves.toBeTypeOf("string");
  });

  test("a clean-up that was cut short finishes at the next launch", async () => {
    const { app, launch, os, id, hasDataOf } = await ownerWithUnsentPet();
    const logged = vi.spyOn(console, "error").mockImplementation(() => undefined);
    os.isDiskBroken = true;
    await app.account.signOut();
    await app.settled();
    logged.mockRestore();
    expect(hasDataOf(id)).toBe(true);

    os.isDiskBroken = false;
    await launch();
    expect(hasDataOf(id)).toBe(false);
  });
});

describe("deleting the account", () => {
  test("clears the device, and the same address then gets a new, empty account", async () => {
    const { app, os, email, id, hasDataOf } = await ownerWithUnsentPet();
    await app.account.deleteAccount();
    await app.settled();
    expect([hasDataOf(id), os.alerts.size, os.keychain.size]).toEqual([false, 0, 0]);
    expect((await app.signIn(email)).id).not.toBe(id);
    expect(await app.store().pets()).toEqual([]);
  });

  test("with the reply lost, nothing is cleared until trying again confirms it", async () => {
    const { app, network, id, hasDataOf } = await ownerWithUnsentPet();
    network.faults.set("DELETE /account", loseReply);
    await expect(app.account.deleteAccount()).rejects.toBeInstanceOf(Unreachable);
    await app.settled();
    expect(hasDataOf(id)).toBe(true);

    network.faults.clear();
    await app.account.deleteAccount();
    await app.settled();
    expect(hasDataOf(id)).toBe(false);
  });

  test.each([0, 30])("on another device clears this one when it next calls, %i days later", async (days) => {
    const { app, os, email, id, hasDataOf } = await ownerWithUnsentPet();
    await (await server.signIn(email)).call("DELETE", "/account");
    server.clock.advance(days * DAY_MS);
    await expect(app.server.http.put("/account", { displayName: "Ann" })).rejects.toMatchObject({
      code: "account-deleted",
    });
    await app.settled();
    expect([app.user(), hasDataOf(id), os.alerts.size]).toEqual([null, false, 0]);
    expect(app.account.state.getState().deleted).toBe(true);
  });

  test("clears a device whose sign-in had ended, as the first release left it, with nobody signing in", async () => {
    const { launch, os, email, id, hasDataOf } = await ownerWhoseRefreshWasRefused();
    const resident = { user: { id, role: "owner", displayName: "" }, email };
    os.storage.set("account", JSON.stringify({ resident, signedIn: false }));
    await (await server.signIn(email)).call("DELETE", "/account");
    const app = await launch();
    await app.account.catchUp();
    await app.settled();
    expect([hasDataOf(id), os.alerts.size, os.keychain.size]).toEqual([false, 0, 0]);
    expect([...os.storage.values()].join()).not.toContain(email);
  });

  test("clears data that was kept, without interrupting whoever is signed in now", async () => {
    const { app, os, email, id, hasDataOf } = await ownerWithUnsentPet();
    await app.account.signOut({ keepData: true });
    const next = await app.signIn(newEmail());
    const store = app.store();
    await (await server.signIn(email)).call("DELETE", "/account");
    await app.account.catchUp();
    await app.settled();
    expect([hasDataOf(id), os.alerts, app.account.state.getState().deleted]).toEqual([
      false,
      new Set([next.id]),
      false,
    ]);
    expect(app.store()).toBe(store);
  });

  test("while this device was signed out clears it when the address next signs in", async () => {
    const { app, os, email, id, hasDataOf } = await ownerWhoseRefreshWasRefused();
    await (await server.signIn(email)).call("DELETE", "/account");
    const successor = await app.signIn(email);
    expect(hasDataOf(id)).toBe(false);
    expect(os.alerts).toEqual(new Set([successor.id]));
  });
});
