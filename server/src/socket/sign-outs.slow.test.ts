import { expect, onTestFinished, test } from "vitest";
import { onlineVet } from "../calls/testing/scenes";
import { vetProfiles } from "../db/schema/accounts";
import { startTestServer } from "../testing";

test("a vet who signs out goes off duty only if no other device of theirs is connected", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const [staying, leaving] = [await onlineVet(server), await onlineVet(server)];
  const secondDevice = await server.signIn(staying.email);
  for (const { refreshToken } of [secondDevice, leaving]) await server.call("POST", "/auth/sign-out", { refreshToken });

  const onDuty = async () =>
    (await server.context.db.select().from(vetProfiles))
      .filter(({ available }) => available)
      .map(({ userId }) => userId);
  await expect.poll(onDuty, { timeout: 30_000 }).toEqual([staying.id]);
  await staying.socket.settle();
  expect(staying.socket.frames.findLast(({ type }) => type === "presence").available).toBe(true);
});
