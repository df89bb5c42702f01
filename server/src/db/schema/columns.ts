import { customType } from "drizzle-orm/pg-core";

/** A `timestamptz` that is written and read as ISO 8601 text in UTC, the same under both drivers. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamptz",
  fromDriver: (text) => new Date(text).toISOString(),
});

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
