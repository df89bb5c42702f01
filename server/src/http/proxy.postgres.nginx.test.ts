import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { WebSocket } from "ws";
import {
  caller,
  createCertificate,
  freePort,
  isListening,
  productionEnv,
  startPostgres,
  startProgram,
  startSmtp,
  startTestServer,
} from "../testing";
import { documentedBlocks } from "../testing/operating-page";
import { temporaryFolder } from "../testing/temporary-folder";

it("the documented nginx carries requests and sockets, and logs nothing even while the server is down", async () => {
  const [postgres, certificate, smtp] = await Promise.all([startPostgres(), createCertificate(), startSmtp()]);
  onTestFinished(() => Promise.all([postgres, certificate, smtp].map((part) => part.close())));
  const env = productionEnv({ DATABASE_URL: postgres.url, TRUSTED_PROXIES: "127.0.0.1" }, smtp.env);
  const server = await startTestServer({ env });
  onTestFinished(server.close);

  const [folder, port] = [await temporaryFolder(), await freePort()];
  const [log, file] = [join(folder, "nginx.log"), join(folder, "nginx.conf")];
  const site = documentedBlocks("nginx")[0]
    .replace("443", `127.0.0.1:${port}`)
    .replace("3000", server.port)
    .replace(/\S+fullchain.pem/, certificate.env.TLS_CERT_FILE)
    .replace(/\S+privkey.pem/, certificate.env.TLS_KEY_FILE);
  const temporary = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map((use) => `${use}_temp_path ${folder};`);
  // Like a distribution's, this configuration logs everything that a site does not turn off.
  await writeFile(
    file,
    `daemon off; master_process off; pid ${folder}/pid; error_log ${log}; events {}
    http { access_log ${log}; ${temporary.join(" ")} ${site} }`,
  );
  const nginx = startProgram("nginx", ["-e", log, "-c", file]);
  onTestFinished(() => nginx.stop());
  await nginx.until(() => isListening(port));

  const call = caller(`https://127.0.0.1:${port}`, (await server.signIn()).accessToken, certificate.ca);
  const path = `/pets/${randomUUID()}/logs`;
  expect((await call("GET", path)).body.error).toBe("not-found");
  const socket = new WebSocket(`wss://127.0.0.1:${port}/ws`, { ca: certificate.ca });
  await once(socket, "open");
  socket.terminate();
  await server.stop();
  expect((await call("GET", path)).status).toBe(502);

  await nginx.stop();
  expect(await readFile(log, "utf8")).toBe("");
});
