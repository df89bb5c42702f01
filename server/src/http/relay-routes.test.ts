import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../testing";
import { RELAY_CHECKS } from "./relay-routes";

test("a relay check's credentials last a minute, and each user gets only so many", async () => {
  const env = { TURN_URLS: "turn:127.0.0.1:9", TURN_SECRET: "a-secret-shared-with-the-relay-0123456789" };
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const [owner, neighbour] = [await server.signIn(), await server.signIn()];

  for (let count = 0; count < RELAY_CHECKS.max; count++) {
    const [{ username }] = (await owner.call("POST", "/relay-check")).body.iceServers;
    expect(parseInt(username) * 1000).toBeLessThanOrEqual(server.clock.now() + 60_000);
  }
  expect(await owner.call("POST", "/relay-check")).toMatchObject({ status: 429, body: { error: "too-fast" } });
  expect((await neighbour.call("POST", "/relay-check")).status).toBe(200);
});
