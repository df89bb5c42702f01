import type { FastifyBaseLogger } from "fastify";
import pg from "pg";
import type { Listener } from "./driver";

const RETRY_MS = 250;
// An idle connection that a firewall has dropped raises no error until it is used.
const PROBE_MS = 5000;

/** Keeps one connection listening on `channel`, through any number of database restarts. Gives the way to stop. */
export async function listenOnPostgres(
  options: pg.ClientConfig,
  channel: string,
  listener: Listener,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let timer: NodeJS.Timeout;
  let isStopped = false;

  async function connect(): Promise<void> {
    const next = new pg.Client({ ...options, query_timeout: PROBE_MS });
    client = next;
    next.on("error", (error) => log.debug({ err: error }, "listener connection failed"));
    next.on("notification", ({ payload }) => listener.onPayload(payload ?? ""));
    try {
      await next.connect();
      await next.query(`listen ${next.escapeIdentifier(channel)}`);
    } catch (error) {
      await next.end();
      throw error;
    }
    timer = setInterval(() => next.query("select 1").catch(() => next.end()), PROBE_MS);
    next.once("end", () => {
      clearInterval(timer);
      if (!isStopped) log.warn("database listener lost");
      reconnectSoon();
    });
  }

  function reconnectSoon(): void {
    if (isStopped) return;
    timer = setTimeout(() => {
      connect().then(() => {
        log.info("database listener restored");
        listener.onReconnect();
      }, reconnectSoon);
    }, RETRY_MS);
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(timer);
    await client.end();
  };
}
