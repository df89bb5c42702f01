import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import { copyFile, writeFile } from "node:fs/promises";
import { connect } from "node:tls";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { REQUEST_TIMEOUT_MS } from "./limits";
import {
  createCertificate,
  productionEnv,
  queryPostgres,
  spawnServer,
  startPostgres,
  startSmtp,
  startTestServer,
} from "./testing";

let postgres, smtp, certificate, server;

beforeAll(async () => {
  [postgres, certificate, smtp] = await Promise.all([startPostgres(), createCertificate(), startSmtp()]);
  server = await spawnServer(productionEnv({ DATABASE_URL: postgres.url }, smtp.env, certificate.env));
});
afterAll(async () => {
  await server?.kill();
  await Promise.all([postgres?.close(), smtp?.close(), certificate?.close()]);
});

async function connectTo({ port }, ca) {
  const socket = connect({ host: "127.0.0.1", port, ca });
  onTestFinished(() => socket.destroy());
  await once(socket, "secureConnect");
  return socket;
}

it("a local server refuses a database that production has used", async () => {
  await expect(startTestServer({ databaseUrl: postgres.url })).rejects.toThrow("This is a production database");
  expect(await queryPostgres(postgres.url, "select from vet_profiles")).toEqual([]);
});

it("a trickled body is cut when the stated time is up", async () => {
  const socket = await connectTo(server, certificate.ca);
  const startMs = Date.now();
  socket.write("POST /auth/verify HTTP/1.1\r\nHost: localhost\r\nContent-Length: 1000\r\n\r\n");
  const trickle = setInterval(() => socket.write(" "), 4500);
  const [reply] = await once(socket, "data").finally(() => clearInterval(trickle));

  expect(String(reply)).toMatch(/^HTTP\/1.1 408/);
  // Node's own defaults cut it after 60 to 90 seconds.
  expect(Date.now() - startMs).toBeLessThan(1.5 * REQUEST_TIMEOUT_MS);
});

it("/health gives 503 while the database is read-only", async () => {
  const health = async () => (await server.call("GET", "/health")).status;
  async function setReadOnly(value) {
    await queryPostgres(postgres.url, `alter system set default_transaction_read_only = ${value}`);
    await queryPostgres(postgres.url, "select pg_reload_conf()");
  }
  expect(await health()).toBe(200);
  await setReadOnly(true);
  await expect.poll(health, { timeout: 20_000 }).toBe(503);
  await setReadOnly(false);
  await expect.poll(health, { timeout: 20_000 }).toBe(200);
});

it("SIGHUP loads a renewed certificate without dropping a connection, and keeps it if the next is unusable", async () => {
  const renewed = await createCertificate();
  onTestFinished(renewed.close);
  const earlier = await connectTo(server, certificate.ca);
  async function serialAfterSighup(logLine) {
    process.kill(server.program.pid, "SIGHUP");
    await server.program.until(() => server.program.output().includes(logLine));
    return (await connectTo(server, renewed.ca)).getPeerCertificate().serialNumber;
  }
  const { serialNumber } = new X509Certificate(renewed.ca);

  for (const name of ["TLS_CERT_FILE", "TLS_KEY_FILE"]) await copyFile(renewed.env[name], certificate.env[name]);
  expect(await serialAfterSighup("certificate reloaded")).toBe(serialNumber);
  await writeFile(certificate.env.TLS_KEY_FILE, "half a key");
  expect(await serialAfterSighup("certificate not reloaded")).toBe(serialNumber);

  earlier.write("GET /info HTTP/1.1\r\nHost: localhost\r\n\r\n");
  expect(String((await once(earlier, "data"))[0])).toMatch(/^HTTP\/1.1 200/);
});
