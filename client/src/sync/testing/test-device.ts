import { sql } from "drizzle-orm";
import { createHttp } from "@/api/http";
import { openTestStore } from "@/store/testing/test-store";
import type { TestServer, TestUser } from "../../../../server/src/testing";
import { createExchange, syncFully } from "../exchange";

/** The app's HTTP client, signed in however far the server's clock moves. */
export function httpAs(server: TestServer, user: TestUser) {
  const http = createHttp(server.url);
  http.interceptors.request.use(async (config) => {
    config.headers.Authorization = `Bearer ${await user.freshToken()}`;
    return config;
  });
  return http;
}

const HOUSEHOLD_TABLES = ["ledgers", "records", "sync_receipts", "pets"];

/** Copies one owner's part of the database, and gives the function that puts it back. */
export async function backUp({ context }: TestServer, ownerId: string): Promise<() => Promise<void>> {
  const copies = new Map<string, string>();
  for (const table of HOUSEHOLD_TABLES) {
    const { rows } = await context.db.execute<{ json: string }>(
      sql`select coalesce(json_agg(t), '[]')::text as json from ${sql.identifier(table)} t where owner_id = ${ownerId}`,
    );
    copies.set(table, rows[0]!.json);
  }
  return () =>
    context.db.transaction(async (tx) => {
      await tx.execute(sql`delete from ledgers where owner_id = ${ownerId}`);
      for (const [name, json] of copies) {
        const table = sql.identifier(name);
        await tx.execute(
          sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json}::text::json)`,
        );
      }
    });
}

/** A real store and exchange, for a new owner or as another device of `user`. */
export async function openDevice(
  server: TestServer,
  user?: TestUser,
  options: { now?: () => number; path?: string } = {},
) {
  const owner = user ?? (await server.signIn());
  const store = await openTestStore({ now: server.clock.now, userId: owner.id, ...options });
  const http = httpAs(server, owner);
  const exchange = createExchange(store, http);
  return { owner, store, http, exchange, sync: () => syncFully(exchange) };
}
