import { DrizzleQueryError } from "drizzle-orm";

export class ConnectionError extends Error {}

// Connection faults, rolled-back deadlocks, exhausted resources, shutdowns and timeouts, and a read-only standby.
const PASSING_STATES = /^(08|40|53|57|25006)/;

/** The SQLSTATE of a failed query, if the database itself answered. */
export function sqlStateOf(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error && "severity" in cause && "code" in cause ? String(cause.code) : undefined;
}

/** The database's own words for a failure, without the query that Drizzle puts round them. */
export function reasonOf(error: unknown): string {
  const { message, code } = (error instanceof DrizzleQueryError ? error.cause : error) as NodeJS.ErrnoException;
  return message || String(code);
}

/** True when the same request may well succeed in a moment. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const state = sqlStateOf(error);
  if (state !== undefined) return PASSING_STATES.test(state);
  return error instanceof ConnectionError || error instanceof DrizzleQueryError;
}
