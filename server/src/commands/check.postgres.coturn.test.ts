import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import {
  createCertificate,
  freePort,
  productionEnv,
  queryPostgres,
  startCoturn,
  startPostgres,
  startSmtp,
  startTestServer,
} from "../testing";
import { command } from "../testing/command";

let postgres, certificate, coturn, smtp, env;

beforeAll(async () => {
  [postgres, certificate, coturn, smtp] = await Promise.all([
    startPostgres(),
    createCertificate({ days: 30 }),
    startCoturn(),
    startSmtp(),
  ]);
  env = productionEnv({ DATABASE_URL: postgres.url }, smtp.env, coturn.env, certificate.env);
});
afterAll(() => Promise.all([postgres, certificate, coturn, smtp].map((part) => part.close())));

async function failures(changes) {
  const { ok, output } = await command({ ...env, ...changes }, "check");
  const failed = output.split("\n").filter((line) => line.includes("FAILED"));
  expect(ok, output).toBe(failed.length === 0);
  return failed.join("\n");
}

it("passes a sound service over UDP and TCP, and makes no table and sends no mail", async () => {
  expect(await failures({ TURN_URLS: `${env.TURN_URLS},${env.TURN_URLS}?transport=tcp` })).toBe("");
  expect(await queryPostgres(postgres.url, "select from pg_tables where schemaname = 'public'")).toEqual([]);
  expect(smtp.mail).toEqual([]);
});

it("names every part that is wrong, at once", async () => {
  const expiring = await createCertificate({ days: 2 });
  onTestFinished(expiring.close);
  const output = await failures({
    DATABASE_URL: `${postgres.url}_absent`,
    SMTP_URL: env.SMTP_URL.replace("mailer:", "mailer:wrong"),
    TURN_SECRET: env.TURN_SECRET.slice(1),
    ...expiring.env,
  });
  expect(output).toMatch(
    /^database .*does not exist\nmail .*Wrong password\nrelay .*TURN_SECRET.*\ncertificate .*Renew/,
  );
});

it.each(["", "?transport=tcp"])("finds a relay address that nothing answers (%s)", async (transport) => {
  const TURN_URLS = `turn:127.0.0.1:${await freePort()}${transport}`;
  expect(await failures({ TURN_URLS })).toMatch(/^relay .*ECONNREFUSED/);
});

it("finds a database that its user does not own, and a start says how to put that right", async () => {
  await queryPostgres(postgres.url, "create user guest; revoke create on schema public from public");
  const DATABASE_URL = postgres.url.replace("//postgres@", "//guest@");
  expect(await failures({ DATABASE_URL })).toMatch(/^database .*must own the database$/);
  await expect(startTestServer({ databaseUrl: DATABASE_URL })).rejects.toThrow("alter database NAME owner to USER");
});
