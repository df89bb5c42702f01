import { once } from "node:events";
import { rm } from "node:fs/promises";
import { request } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createDataDir, freePort, runCli, spawnServer } from "./testing";

let DATA_DIR, spareDir, server;

beforeAll(async () => {
  [DATA_DIR, spareDir] = [await createDataDir(), await createDataDir()];
  server = await spawnServer({ DATA_DIR });
});
afterAll(async () => {
  await server.kill();
  for (const folder of [DATA_DIR, spareDir]) await rm(folder, { recursive: true });
});

async function failureOf(args, env) {
  const program = runCli(args, env);
  expect(await program.exited).toBe(1);
  return program.output();
}

describe("the server's command", () => {
  it("prints an address for the owner and one for the vet, the sample vets and the code", async () => {
    await server.program.until(() => server.program.output().includes("000000"));
    expect(server.program.output()).toMatch(
      new RegExp(
        `localhost:${server.port}/app/.*127.0.0.1:${server.port}/app/.*vet@example.com.*vet2@example.com`,
        "s",
      ),
    );
  });

  it("gives one line for a busy port, a held folder, an unusable folder or an absent database", async () => {
    const absent = `postgres://user:hidden@127.0.0.1:${await freePort()}/care`;
    const outputs = await Promise.all([
      failureOf([], { DATA_DIR: spareDir, WEB_DIR: spareDir, PORT: String(server.port) }),
      failureOf([], { DATA_DIR, PORT: "0" }),
      failureOf([], { DATA_DIR: join(fileURLToPath(import.meta.url), "data") }),
      failureOf([], { DATABASE_URL: absent }),
    ]);
    expect(outputs).toEqual([
      expect.stringMatching(/^Port \d+ is in use\..*\n$/),
      expect.stringMatching(/^A running server is using .*\n$/),
      expect.stringMatching(/^Cannot write to .*\n$/),
      expect.stringMatching(/^Cannot reach the database in DATABASE_URL: connect ECONNREFUSED [\d.:]+\n$/),
    ]);
  });

  it("says what a new vet lacks", async () => {
    expect(await failureOf(["vets", "add", "a@example.com", "--name", "Dr A"], {})).toMatch(/licence number.*Usage/s);
  });

  it("takes over a killed server's folder, with what it had acknowledged", async () => {
    const owner = await server.signIn("kept@example.com");
    await owner.call("PUT", "/account", { displayName: "Kept" });
    await server.kill();
    await server.start();

    const refreshed = await server.call("POST", "/auth/refresh", { refreshToken: owner.refreshToken });
    expect(refreshed.body.user.displayName).toBe("Kept");
  });

  it("on SIGTERM finishes the request in hand, turns new ones away, and does not wait for idle connections", async () => {
    const spare = connect(server.port, "127.0.0.1").resume();
    const headers = { "content-type": "application/json", expect: "100-continue" };
    const inHand = request(`${server.url}/auth/verify`, { method: "POST", headers });
    await once(inHand, "continue");

    const exited = server.stop();
    await expect.poll(async () => (await server.call("GET", "/health")).status, { timeout: 10_000 }).toBe(503);
    const [response] = await once(inHand.end('{"email":"late@example.com","code":"000000"}'), "response");

    expect(response.resume().statusCode).toBe(200);
    expect(await exited).toBe(0);
    spare.destroy();
  });
});
