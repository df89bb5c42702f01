import { drizzle } from "drizzle-orm/node-postgres";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";
import { OperatorError } from "../operator-error";
import type { Db, Driver } from "./driver";
import { ConnectionError, isDatabaseUnavailable, reasonOf } from "./errors";
import { listenOnPostgres } from "./postgres-listener";

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 10_000;

const APPLICATION_NAME = "senior-pet-care";
/** How `pg_stat_activity` names the one connection that each running server always holds. */
export const LISTENER_NAME = `${APPLICATION_NAME} listener`;

// Set after connecting, because PgBouncer refuses start-up parameters that it does not know.
const FORMATS = "set timezone = 'UTC'; set datestyle = 'ISO'";
const TIMEOUTS = `set statement_timeout = ${STATEMENT_TIMEOUT_MS};
  set idle_in_transaction_session_timeout = ${STATEMENT_TIMEOUT_MS}`;
// PostgreSQL guesses that a JSON list is long, and would then spend 40 ms compiling a query that runs in one.
const NO_JIT = "set jit = off";

export async function openPostgres(url: string, log: FastifyBaseLogger): Promise<Driver> {
  const options: pg.ClientConfig = {
    connectionString: url,
    application_name: APPLICATION_NAME,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const pool = new pg.Pool({
    ...options,
    max: POOL_SIZE,
    onConnect: (client) => client.query(`${FORMATS}; ${TIMEOUTS}; ${NO_JIT}`),
    // The database's own timeout cannot help when the database is what has gone.
    query_timeout: STATEMENT_TIMEOUT_MS + 2000,
  });
  const noteLoss = (error: Error): void => log.debug({ err: error }, "database connection lost");
  pool.on("error", noteLoss);
  // The pool listens only to idle connections; an unheard error on a borrowed one would end the process.
  pool.on("connect", (client) => client.on("error", noteLoss));

  await pool.query("select 1").catch(async (error: unknown) => {
    await pool.end();
    throw new OperatorError(`Cannot reach the database in DATABASE_URL: ${reasonOf(error)}`, { cause: error });
  });

  const db = drizzle(pool) as Db;
  // Drizzle's own version never returns the connection to the pool if BEGIN fails, as it does during a restart.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new ConnectionError("No database connection", { cause });
    });
    let isBroken = false;
    try {
      return await (drizzle(client) as Db).transaction(work, config);
    } catch (error) {
      isBroken = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };

  const stopListeners: (() => Promise<void>)[] = [];
  return {
    db,
    async inScriptTransaction(work) {
      const client = new pg.Client(options).on("error", noteLoss);
      await client.connect();
      try {
        await client.query(`${FORMATS}; begin`);
        const result = await work(
          async (script) => [await client.query<Record<string, unknown>>(script)].flat().at(-1)?.rows ?? [],
        );
        await client.query("commit");
        return result;
      } finally {
        await client.end();
      }
    },
    async listen(channel, listener) {
      stopListeners.push(
        await listenOnPostgres({ ...options, application_name: LISTENER_NAME }, channel, listener, log),
      );
    },
    async close() {
      await Promise.all([...stopListeners.map((stop) => stop()), pool.end()]);
    },
  };
}
