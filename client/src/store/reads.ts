import {
  datedKey,
  type CalendarDate,
  type DoseRecord,
  type HealthLog,
  type Pet,
  type Reminder,
  type RowOf,
} from "@senior-pet-care/core";
import type { Database } from "./database";
import { findRow, selectRows } from "./rows";

/** Both ends are inclusive. Without `petId`, all pets. */
export interface DayRange {
  petId?: string;
  from: CalendarDate;
  to: CalendarDate;
}

export interface Reads {
  /** In the order they were added. */
  pets(): Promise<Pet[]>;
  pet(id: string): Promise<Pet | null>;
  /** By time of day. */
  reminders(): Promise<Reminder[]>;
  reminder(id: string): Promise<Reminder | null>;
  /** Oldest first. */
  logs(range: DayRange): Promise<HealthLog[]>;
  log(petId: string, date: CalendarDate): Promise<HealthLog | null>;
  latestLog(petId: string): Promise<HealthLog | null>;
  /** Oldest first. */
  doses(range: DayRange): Promise<DoseRecord[]>;
}

/** Every read of logs and doses walks an index over the days asked for, so years of history cost it nothing. */
export function createReads({ read }: Database): Reads {
  function inRange<Kind extends "logs" | "doses">(kind: Kind, { petId, from, to }: DayRange): Promise<RowOf<Kind>[]> {
    const keys = [datedKey(from, ""), datedKey(to, "~")];
    return read((sql) =>
      petId === undefined
        ? selectRows(sql, kind, "AND key BETWEEN ? AND ? ORDER BY key", keys)
        : selectRows(sql, kind, "AND pet_id = ? AND key BETWEEN ? AND ? ORDER BY key", [petId, ...keys]),
    );
  }

  const byTime = "ORDER BY body ->> 'time', body ->> 'title', key";

  return {
    pets: () => read((sql) => selectRows(sql, "pets", "ORDER BY body ->> 'createdAt', key")),
    pet: (id) => read((sql) => findRow(sql, "pets", id)),
    // A pull can bring a reminder one page ahead of its pet.
    reminders: () =>
      read((sql) =>
        selectRows(sql, "reminders", `AND pet_id IN (SELECT key FROM records WHERE kind = 'pets') ${byTime}`),
      ),
    reminder: (id) => read((sql) => findRow(sql, "reminders", id)),
    logs: (range) => inRange("logs", range),
    log: (petId, date) => read((sql) => findRow(sql, "logs", datedKey(date, petId))),
    async latestLog(petId) {
      const [log] = await read((sql) => selectRows(sql, "logs", "AND pet_id = ? ORDER BY key DESC LIMIT 1", [petId]));
      return log ?? null;
    },
    doses: (range) => inRange("doses", range),
  };
}
