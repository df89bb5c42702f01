import { createHash, X509Certificate } from "node:crypto";
import { chromium, expect, test, type Page } from "@playwright/test";
import {
  createCertificate,
  productionEnv,
  queryPostgres,
  runCli,
  spawnServer,
  startCoturn,
  startPostgres,
  startSmtp,
} from "../server/src/testing";
import { launchOptions } from "./harness/chromium";
import { callFromScratch, hangUpAndClose, installTarball } from "./harness/installed";

const cleanUps: (() => unknown)[] = [];
test.afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** Chromium then trusts this one key, and checks every other certificate as usual. */
function trust(certificate: Buffer): string {
  const key = new X509Certificate(certificate).publicKey.export({ type: "spki", format: "der" });
  return `--ignore-certificate-errors-spki-list=${createHash("sha256").update(key).digest("base64")}`;
}

function candidateTypesInUse(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const report = await window.openedPeers.at(-1)!.getStats();
    const pair = report.get([...report.values()].find(({ type }) => type === "transport").selectedCandidatePairId);
    return [pair.localCandidateId, pair.remoteCandidateId].map((id) => report.get(id).candidateType);
  });
}

test("in production, a browser signs in with a mailed code over HTTPS and completes a relayed call", async () => {
  const [installed, postgres, coturn, smtp, certificate] = await Promise.all([
    installTarball(),
    startPostgres(),
    startCoturn(),
    startSmtp(),
    createCertificate(),
  ]);
  cleanUps.push(installed.remove, postgres.close, coturn.close, smtp.close, certificate.close);
  const env = productionEnv(
    { DATABASE_URL: postgres.url, TURN_RELAY_ONLY: "true" },
    coturn.env,
    smtp.env,
    certificate.env,
  );
  const server = await spawnServer(env, [installed.command]);
  const browser = await chromium.launch(launchOptions(trust(certificate.ca)));
  cleanUps.push(server.kill, () => browser.close());

  const details = ["--name", "Dr Test", "--licence", "T-1", "--region", "Test"];
  expect(await runCli(["vets", "add", "vet@example.com", ...details], env, [installed.command]).exited).toBe(0);
  expect(server.url).toMatch(/^https:/);
  const [owner, vet] = await callFromScratch(browser, server.url, smtp.codeFor);
  for (const { page, context } of [owner, vet]) {
    expect(await candidateTypesInUse(page)).toEqual(["relay", "relay"]);
    expect(await context.cookies()).toMatchObject([{ httpOnly: true, secure: true }]);
  }

  await hangUpAndClose([owner, vet]);
  expect(await queryPostgres(postgres.url, "select status from consultations")).toEqual([{ status: "ended" }]);
  expect(server.program.output()).not.toMatch(/@example\.com|Biscuit|eyJ/);
});
