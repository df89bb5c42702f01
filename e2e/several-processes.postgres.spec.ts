import { once } from "node:events";
import { type AddressInfo, connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { type ServerProcess, spawnServer, startPostgres } from "../server/src/testing";
import { button, expect, openDevice, test } from "./harness";
import { acceptCall, expectBothWays, heading, openParties, requestCall } from "./harness/call-steps";

/** A load balancer that sends everything to the first of its processes that is running. */
async function balance(...processes: ServerProcess[]) {
  const balancer = createServer((visitor) => {
    const { port } = processes.find(({ program }) => program.isRunning()) ?? processes[0];
    pipeline(visitor, connect(port, "127.0.0.1"), visitor, () => undefined);
  }).unref();
  await once(balancer.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(balancer.address() as AddressInfo).port}`;
}

for (const side of ["owner", "vet"] as const) {
  test(`killing the ${side}'s process while waiting, the other's during the call, and then restarting PostgreSQL, loses nothing`, async ({
    browser,
  }) => {
    const postgres = await startPostgres();
    const [first, second] = await Promise.all([1, 2].map(() => spawnServer({ DATABASE_URL: postgres.url })));
    const [ownerHome, vetHome] = side === "owner" ? [first, second] : [second, first];
    const urls = { owner: await balance(ownerHome, vetHome), vet: await balance(vetHome, ownerHome) };
    const as = async (user, options) => ({ ...(await openDevice(browser, urls[user.user.role], user, options)), user });
    const people = { as, vet: async (options) => as(await first.signIn("vet@example.com"), options) };
    const { owner, vet } = await openParties(people, { signIn: () => first.signIn("owner@example.com") });
    const pages = [owner.page, vet.page];
    try {
      await requestCall(owner.page, "voice");
      await first.kill();
      await Promise.all(pages.map((page) => expect(page.getByText(/reconnecting|connecting/i)).toHaveCount(0)));
      await acceptCall(vet.page);
      await expectBothWays(pages, "voice");

      await first.start();
      await second.kill();
      await expectBothWays(pages, "voice");
      await postgres.restart();
      await expectBothWays(pages, "voice");

      const consultations = async () => (await owner.user.call("GET", "/consultations")).body;
      await expect.poll(consultations).toMatchObject([{ status: "active" }]);
      await button(vet.page, "Hang up").click();
      await expect(heading(owner.page, "Call ended")).toBeVisible();
      await expect.poll(consultations).toMatchObject([{ status: "ended" }]);
      expect([...owner.faults, ...vet.faults]).toEqual([]);
    } finally {
      await Promise.all([owner.context.close(), vet.context.close(), first.kill(), second.kill()]);
      await postgres.close();
    }
  });
}
