import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

export type TestCertificate = Awaited<ReturnType<typeof createCertificate>>;

/** A self-signed certificate for localhost and 127.0.0.1. `env` gives it to a server, and `ca` lets a client trust it. */
export async function createCertificate({ days = 2 } = {}) {
  const folder = await mkdtemp(join(tmpdir(), "senior-pet-care-tls-"));
  const env = { TLS_CERT_FILE: join(folder, "cert.pem"), TLS_KEY_FILE: join(folder, "key.pem") };
  await promisify(execFile)("openssl", [
    ...["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", String(days), "-subj", "/CN=localhost"],
    ...["-addext", "subjectAltName=DNS:localhost,IP:127.0.0.1"],
    ...["-out", env.TLS_CERT_FILE, "-keyout", env.TLS_KEY_FILE],
  ]);
  return { env, ca: await readFile(env.TLS_CERT_FILE), close: () => rm(folder, { recursive: true, force: true }) };
}
