import {
  fromVersion1,
  profileFromVersion1,
  type StoredRecord,
  type Version1Kind,
  type Version1Row,
} from "@senior-pet-care/core";
import pg from "pg";
import type { ScriptRunner } from "./driver";

const ROWS_AT_ONCE = 1000;
const VERSION_1_TABLES: Record<Version1Kind, string> = {
  pets: "pets",
  reminders: "reminders",
  logs: "health_logs",
  doses: "dose_records",
};

type Columns = Record<string, unknown>;

/** Reads a few rows at a time, as there may be millions. `query` must give `owner_id` and `version`. */
async function copy(run: ScriptRunner, query: string, convert: (columns: Columns) => StoredRecord): Promise<void> {
  await run(`declare old_rows cursor for select to_jsonb(old)::text as columns from (${query}) old`);
  for (;;) {
    const rows = await run(`fetch ${ROWS_AT_ONCE} from old_rows`);
    if (rows.length === 0) break;
    const records = rows.map((row) => {
      const { owner_id, version, clamped_stamps, ...columns } = JSON.parse(String(row.columns)) as Columns;
      const { kind, key, petId, edits } = convert(columns);
      return { kind, key, owner_id, pet_id: petId, version, edits: edits && JSON.stringify(edits) };
    });
    // An owner could store a deletion under any id, even another's. The real record is copied first, and stays.
    await run(`insert into records
      select * from json_populate_recordset(null::records, ${pg.escapeLiteral(JSON.stringify(records))})
      on conflict do nothing`);
  }
  await run("close old_rows");
}

/** The row as 0.1.0 sent it to devices. */
function version1Row(columns: Columns): Version1Row {
  const fields = Object.entries(columns).map(([name, value]) => [
    name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
    /(^|_)at$/.test(name) && typeof value === "string" ? new Date(value).toISOString() : value,
  ]);
  return Object.fromEntries(fields) as Version1Row;
}

async function copyVersion1Rows(run: ScriptRunner): Promise<void> {
  for (const [kind, table] of Object.entries(VERSION_1_TABLES) as [Version1Kind, string][]) {
    await copy(run, `select * from ${table}`, (columns) => fromVersion1(kind, version1Row(columns)));
  }
  await copy(run, "select * from tombstones", ({ kind, id }) => ({
    kind: kind as Version1Kind,
    key: String(id),
    petId: kind === "pets" ? String(id) : null,
    edits: null,
  }));

  const named = "users where role = 'owner' and display_name <> ''";
  await run(`insert into ledgers (owner_id, version) select id, 1 from ${named}
    on conflict (owner_id) do update set version = ledgers.version + 1`);
  await copy(run, `select id, display_name, owner_id, version from ledgers, ${named} and id = owner_id`, (user) =>
    profileFromVersion1(String(user.id), { displayName: user.display_name }, "v1"),
  );
}

/** Work that SQL alone cannot do, by the migration file that it runs just before. */
export const DATA_STEPS: Partial<Record<string, (run: ScriptRunner) => Promise<void>>> = {
  "20270106_04b_drop_whole_rows.sql": copyVersion1Rows,
};
