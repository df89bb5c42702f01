import { randomUUID } from "node:crypto";
import { DAY_MS, Refusal } from "@senior-pet-care/core";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { createApi, type SignInEvent } from "./create-api";
import { describeError, TimedOut, Unreachable } from "./errors";
import { answer, cut, hold, loseReply, startNetwork } from "./testing/network";
import { createMemoryVault } from "./token-vault";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const newEmail = () => `${randomUUID()}@example.com`;
const expireAccessTokens = () => server.clock.advance(DAY_MS);

async function signedIn() {
  const network = await startNetwork(server.url);
  onTestFinished(network.close);
  const vault = createMemoryVault();
  const api = createApi({ serverUrl: network.url, vault });
  const events: SignInEvent[] = [];
  api.onSignInEvent((event) => events.push(event));
  const email = newEmail();
  const user = await api.verify(email, "000000");
  network.requests.length = 0;
  const rename = (displayName = "Ann") => api.http.put("/account", { displayName });
  return { api, vault, events, email, user, rename, ...network };
}

test("sends JSON with the access token, and decodes the reply", async () => {
  const { rename, user, requests } = await signedIn();
  expect((await rename("Σοφία")).data).toEqual({ ...user, displayName: "Σοφία" });
  expect(requests).toEqual(["PUT /account"]);
});

test("a refusal keeps the server's code, message and field", async () => {
  const { rename } = await signedIn();
  const error = await rename("x".repeat(61)).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error).toMatchObject({ code: "invalid", field: "displayName" });
  expect(describeError(error)).toBe("Use at most 60 characters");
});

test("a wrong code is refused without a refresh", async () => {
  const { api, requests } = await signedIn();
  await expect(api.verify(newEmail(), "123456")).rejects.toThrow("Code invalid or expired");
  expect(requests).toEqual(["POST /auth/verify"]);
});

test("parallel requests with an expired token share one refresh, and each is retried once", async () => {
  const { rename, requests } = await signedIn();
  expireAccessTokens();
  await Promise.all(Array.from({ length: 5 }, () => rename()));
  expect(requests.filter((name) => name === "POST /auth/refresh")).toHaveLength(1);
  expect(requests.filter((name) => name === "PUT /account")).toHaveLength(10);
});

test("a request that is refused again after the refresh is not tried a third time", async () => {
  const { rename, requests, faults } = await signedIn();
  faults.set("PUT /account", answer(401, '{"error":"unauthenticated","message":"No"}'));
  await expect(rename()).rejects.toThrow("No");
  expect(requests).toEqual(["PUT /account", "POST /auth/refresh", "PUT /account"]);
});

test.each([
  ["a cut connection", cut],
  ["a lost reply", loseReply],
  ["a proxy's 502", answer(502, "Bad Gateway")],
  ["the server's 503", answer(503, '{"error":"unavailable","message":"Busy"}')],
  ["a captive portal's 401", answer(401, "<h1>Log in to the Wi-Fi</h1>")],
  ["a captive portal's 200", answer(200, "<h1>Welcome</h1>")],
  ["a rate limit", answer(429, '{"error":"too-fast","message":"Slow down"}')],
])("%s during a refresh signs nobody out", async (_name, fault) => {
  const { rename, events, faults } = await signedIn();
  expireAccessTokens();
  faults.set("POST /auth/refresh", fault);
  await expect(rename()).rejects.toThrow();
  expect(events).toEqual([]);
  faults.clear();
  server.clock.advance(DAY_MS);
  expect((await rename()).status).toBe(200);
});

test("a 5xx is not a refusal, and shows the server's words", async () => {
  const { api, faults } = await signedIn();
  faults.set("*", answer(503, '{"error":"unavailable","message":"Mail is down"}'));
  const error = await api.requestCode(newEmail()).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Unreachable);
  expect(describeError(error)).toBe("Mail is down");
});

test("a refused refresh is announced once, and nothing more is sent", async () => {
  const { rename, events, requests, user } = await signedIn();
  server.clock.advance(400 * DAY_MS);
  await Promise.allSettled([rename(), rename()]);
  expect(events).toEqual([{ type: "refused", userId: user.id, accountDeleted: false }]);
  requests.length = 0;
  await expect(rename()).rejects.toMatchObject({ code: "unauthenticated" });
  expect(requests).toEqual([]);
});

test("a request begun by one user is never retried as the next", async () => {
  const { api, rename, faults } = await signedIn();
  const { fault, arrived, release } = hold();
  faults.set("PUT /account", fault);
  const outcome = rename("First").catch((error) => error);
  await arrived;
  faults.clear();
  expireAccessTokens();
  const next = newEmail();
  await api.verify(next, "000000");
  release();
  expect(await outcome).toMatchObject({ code: "unauthenticated" });
  expect((await server.signIn(next)).user.displayName).toBe("");
});

test("a refresh that answers with another account is a refusal", async () => {
  const { rename, vault, events, user } = await signedIn();
  const other = await server.signIn();
  await vault.write({ userId: user.id, accessToken: "expired", refreshToken: other.refreshToken });
  await expect(rename()).rejects.toMatchObject({ code: "unauthenticated" });
  expect(events).toEqual([{ type: "refused", userId: user.id, accountDeleted: false }]);
});

test("a tab that follows another into a new account does not use the last account's token", async () => {
  const { api, rename, email } = await signedIn();
  api.actAs((await server.signIn()).id);
  await expect(rename("Second")).rejects.toMatchObject({ code: "unauthenticated" });
  expect((await server.signIn(email)).user.displayName).toBe("");
});

test("a request, with its refresh, times out after 15 seconds in all", async () => {
  const { rename, faults } = await signedIn();
  expireAccessTokens();
  const [first, refresh] = [hold(), hold()];
  faults.set("PUT /account", first.fault).set("POST /auth/refresh", refresh.fault);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());

  let outcome: unknown;
  rename().catch((error) => (outcome = error));
  await first.arrived;
  await vi.advanceTimersByTimeAsync(10_000);
  first.release();
  await refresh.arrived;
  await vi.advanceTimersByTimeAsync(4_999);
  expect(outcome).toBeUndefined();
  await vi.advanceTimersByTimeAsync(1);
  expect(outcome).toBeInstanceOf(TimedOut);
});
