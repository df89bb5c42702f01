import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { describe, expect, it } from "vitest";
import { loadConfig, loadCommandConfig } from "./config";
import { SETTING_NAMES } from "./settings";
import { productionEnv } from "./testing";

const production = productionEnv({
  DATABASE_URL: "postgres://127.0.0.1/care",
  SMTP_URL: "smtps://mail.example.com",
  MAIL_FROM: "care@example.com",
  TRUSTED_PROXIES: "127.0.0.1, 10.0.0.0/8",
});

describe("a local server", () => {
  it("needs no setting, and treats an empty one as unset", () => {
    expect(loadConfig({ DATABASE_URL: "", PORT: "" })).toMatchObject({
      local: true,
      host: "127.0.0.1",
      port: 3000,
      database: { dataDir: expect.stringMatching(/\.data$/) },
      relay: null,
    });
  });

  it.each(["127.0.0.1", "localhost", "::1"])("has the stand-in code on %s", (HOST) => {
    expect(loadConfig({ HOST }).standInCode).toBe("000000");
  });

  it.each(["0.0.0.0", "::", "192.168.1.20", "127.example.com"])("has no stand-in code on %s", (HOST) => {
    expect(loadConfig({ HOST }).standInCode).toBeNull();
  });
});

describe("a production server", () => {
  it("reads its relay and proxies", () => {
    const TURN_URLS = "turn:relay.example.com:3478, turns:relay.example.com:5349?transport=tcp";
    expect(loadConfig({ ...production, TURN_URLS, TURN_RELAY_ONLY: "true" })).toMatchObject({
      local: false,
      standInCode: null,
      trustedProxies: ["127.0.0.1", "10.0.0.0/8"],
      relay: { urls: TURN_URLS.split(", "), secret: production.TURN_SECRET, relayOnly: true },
    });
  });

  it("relays all media unless told not to, which a local server does not", () => {
    const { TURN_URLS, TURN_SECRET } = production;
    const settings = [production, { ...production, TURN_RELAY_ONLY: "false" }, { TURN_URLS, TURN_SECRET }];
    expect(settings.map((env) => loadConfig(env).relay.relayOnly)).toEqual([true, false, false]);
  });

  it("names every missing setting at once", () => {
    expect(() => loadConfig({ NODE_ENV: "production" })).toThrow(
      /DATABASE_URL.*TOKEN_SECRET.*SMTP_URL.*MAIL_FROM.*TURN_URLS.*TURN_SECRET.*TLS_CERT_FILE.*TRUSTED_PROXIES/s,
    );
    expect(() => loadCommandConfig({ NODE_ENV: "production" })).toThrow("DATABASE_URL");
  });

  it.each([
    ["TOKEN_SECRET", "changeme"],
    ["TOKEN_SECRET", "a".repeat(64)],
    ["TURN_SECRET", production.TOKEN_SECRET],
    ["TRUSTED_PROXIES", "0.0.0.0/0"],
    ["TRUSTED_PROXIES", "everyone"],
    ["NODE_TLS_REJECT_UNAUTHORIZED", "0"],
    ["DATABASE_URL", "mysql://127.0.0.1/care"],
    ["SMTP_URL", "mail.example.com"],
    ["SMTP_URL", "smtp://user:100%@mail.example.com"],
    ["MAIL_FROM", "The clinic"],
    ["TURN_URLS", "relay.example.com"],
    ["TURN_URLS", "stun:relay.example.com"],
    ["TURN_RELAY_ONLY", "maybe"],
    ["TLS_KEY_FILE", "key.pem"],
    ["NODE_ENV", ""],
    ["NODE_ENV", "development"],
    ["NODE_ENV", "prod"],
    ["METRICS_PORT", "yes"],
    ["PORT", "eighty"],
    ["PORT", "70000"],
  ])("refuses an unsafe or mistyped %s (%#), naming it", (name, value) => {
    expect(() => loadConfig({ ...production, [name]: value })).toThrow(
      name === "TLS_KEY_FILE" ? "TLS_CERT_FILE" : name,
    );
  });

  it("refuses a file that is not a certificate", () => {
    const file = fileURLToPath(import.meta.url);
    expect(() => loadConfig({ ...production, TLS_CERT_FILE: file, TLS_KEY_FILE: file })).toThrow("Cannot use TLS_CERT");
  });
});

it.each([".env.example", "docs/operating.md"])("%s explains every setting", (path) => {
  const text = readFileSync(new URL(`../../${path}`, import.meta.url), "utf8");
  expect(SETTING_NAMES.filter((name) => !text.includes(name))).toEqual([]);
});
