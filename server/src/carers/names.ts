import { sql, type SQL } from "drizzle-orm";

/** What the people of a household call each other: the name that was set, or else the address up to its @. */
export const HOUSEHOLD_NAME: SQL<string> = sql`coalesce(nullif(display_name, ''), split_part(users.email, '@', 1))`;
