import { once } from "node:events";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { WebSocket } from "ws";
import {
  caller,
  createCertificate,
  productionEnv,
  queryPostgres,
  runCli,
  spawnServer,
  startPostgres,
  startSmtp,
  startTestServer,
} from "./testing";

let postgres, smtp, certificate, env, server;

beforeAll(async () => {
  [postgres, certificate] = await Promise.all([startPostgres(), createCertificate()]);
  smtp = await startSmtp(certificate);
  const local = await startTestServer({ databaseUrl: postgres.url });
  await local.close();
  env = productionEnv({ DATABASE_URL: postgres.url }, smtp.env, certificate.env);
  server = await spawnServer(env);
});

afterAll(async () => {
  await server?.kill();
  await Promise.all([postgres?.close(), smtp?.close(), certificate?.close()]);
});

async function cli(...args) {
  const program = runCli(args, { NODE_ENV: "production", DATABASE_URL: postgres.url });
  return { code: await program.exited, output: program.output() };
}

describe("in production", () => {
  it("signs in over HTTPS with a mailed code, and keeps a browser's token in a secure cookie", async () => {
    await server.call("POST", "/auth/request-code", { email: " Mailed@Example.com " });
    const code = await smtp.codeFor("mailed@example.com");
    const reply = await server.call("POST", "/auth/verify", { email: "mailed@example.com", code, refreshCookie: true });

    expect(reply.body.user.role).toBe("owner");
    expect(reply.headers.get("set-cookie")).toMatch(/HttpOnly; Secure; SameSite=Strict/);
    expect(reply.headers.get("strict-transport-security")).toMatch(/^max-age=31536000/);
    await expect(caller(`http://127.0.0.1:${server.port}`)("GET", "/info")).rejects.toThrow();
  });

  it("has no stand-in code, and no sample vet even in a database that a local server used", async () => {
    expect((await server.call("GET", "/info")).body).toMatchObject({ local: false, standInCode: null });
    expect((await server.call("POST", "/auth/verify", { email: "vet@example.com", code: "000000" })).status).toBe(401);
    expect(await queryPostgres(postgres.url, "select 1 from users where email like 'vet%@example.com'")).toEqual([]);
  });

  it("says so when mail is down, and works again once it is back", async () => {
    await smtp.stop();
    const reply = await server.call("POST", "/auth/request-code", { email: "later@example.com" });
    await smtp.start();

    expect(reply).toMatchObject({ status: 503, body: { message: expect.stringMatching(/could not send the e-mail/) } });
    expect((await server.signIn("later@example.com", smtp)).user.role).toBe("owner");
  });

  it("points at the address when the mail server refuses it", async () => {
    const reply = await server.call("POST", "/auth/request-code", { email: "unknown@example.com" });
    expect(reply).toMatchObject({ status: 400, body: { field: "email" } });
  });

  it("lets the operator add, list and withdraw a vet while it runs", async () => {
    const add = ["vets", "add", "New.Vet@Example.org", "--name", "Dr O'Néill", "--licence", "R-7", "--region", "UK"];
    expect(await cli(...add)).toEqual({ code: 0, output: "Dr O'Néill can sign in as new.vet@example.org.\n" });
    const vet = await server.signIn("new.vet@example.org", smtp);
    expect(vet.user).toMatchObject({ role: "vet", displayName: "Dr O'Néill" });

    expect((await cli("vets", "withdraw", "new.vet@example.org")).code).toBe(0);
    expect((await cli("vets", "list")).output).toMatch(/new\.vet@example\.org.*R-7.*UK.*false/);
  });

  it("logs JSON lines that hold no token, code, address or content", async () => {
    const owner = await server.signIn("private@example.com", smtp);
    await queryPostgres(postgres.url, "alter table users add constraint fault check (display_name <> 'Secretive')");
    const failed = await owner.call("PUT", `/account?token=${owner.accessToken}`, { displayName: "Secretive" });
    await server.call("POST", "/auth/request-code", { email: "unknown@example.com" });
    await once(
      new WebSocket(`${server.socketUrl}/../info?token=${owner.accessToken}`, { ca: certificate.ca }),
      "close",
    );
    await server.call("GET", `/nowhere/${owner.refreshToken}`);
    await server.program.until(() => server.program.output().includes('"status":404'));

    const log = server.program.output();
    const lines = log
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
    expect(failed.status).toBe(500);
    expect(lines.find((line) => line.msg === "request failed").err.cause).toMatchObject({ constraint: "fault" });
    expect(log).not.toMatch(/@example|Secretive|eyJ/);
    for (const { text } of smtp.mail) expect(log).not.toMatch(new RegExp(`\\b${/code is (\d+)/.exec(text)[1]}\\b`));
  });

  it.each([
    { proxy: "127.0.0.1", protocol: "https", status: 200 },
    { proxy: "127.0.0.1", protocol: "http", status: 403 },
    { proxy: "10.0.0.0/8", protocol: "https", status: 403 },
  ])("trusting $proxy, answers $status to $protocol forwarded from loopback", async ({ proxy, protocol, status }) => {
    const proxied = await startTestServer({
      databaseUrl: postgres.url,
      env: { ...env, TLS_CERT_FILE: "", TLS_KEY_FILE: "", TRUSTED_PROXIES: proxy },
    });
    onTestFinished(proxied.close);

    expect((await proxied.call("GET", "/info", undefined, { "x-forwarded-proto": protocol })).status).toBe(status);
    expect((await proxied.call("GET", "/health")).status).toBe(200);
  });
});
