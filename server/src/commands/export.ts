import pg from "pg";
import type { ScriptRunner } from "../db/driver";
import type { Account } from "./database";

const ROWS_PER_FETCH = 50;

/** Credentials and the server's own bookkeeping, which say nothing of the person. */
const WITHHELD = /hash$|token$|seat$|^room_name$|offer|^passed_by$/;
/** A carer is shown these and what they wrote. The rest of a consultation belongs to the pet's owner. */
const SHOWN_TO_VET = /^(id|mode|status|end_reason|licence_.*|.*_at)$/;
const WRITTEN_BY_CALLER = /^(caller_id|reason|urgent_signs|needs_text)$/;

interface Table {
  name: string;
  columns: { name: string; isBinary: boolean }[];
  /** Its foreign keys. */
  foreignKeys: { columns: string; to: string; keys: string }[] | null;
}

const columnList = (table: string, numbers: string): string =>
  `(select string_agg(quote_ident(attname), ', ' order by array_position(${numbers}, attnum))
    from pg_attribute where attrelid = ${table} and attnum = any(${numbers}))`;

// Read from the catalogue, so that no table that leads to a user can be forgotten.
const TABLES = `select relname as name,
  (select json_agg(json_build_object('name', attname, 'isBinary', atttypid = 'bytea'::regtype) order by attnum)
    from pg_attribute where attrelid = pg_class.oid and attnum > 0 and not attisdropped) as columns,
  (select json_agg(json_build_object(
      'columns', ${columnList("conrelid", "conkey")}, 'to', confrelid::regclass, 'keys', ${columnList("confrelid", "confkey")}))
    from pg_constraint where conrelid = pg_class.oid and contype = 'f' and confrelid <> conrelid) as "foreignKeys"
  from pg_class where relkind = 'r' and relnamespace = current_schema::regnamespace order by relname`;

/** A row is the person's if it refers to their user, or to another row of theirs. Empty for a table with no such row. */
function conditionFor(tables: Table[], name: string, account: Account): string {
  if (name === "users") return `id = ${pg.escapeLiteral(account.id)}`;
  const foreignKeys = tables.find((table) => table.name === name)?.foreignKeys ?? [];
  // An invitation names its reader by address until they accept.
  const invited = name === "carers" ? [`email = ${pg.escapeLiteral(account.email)}`] : [];
  return foreignKeys
    .filter(({ to }) => to !== "consultations" || account.role === "owner")
    .flatMap(({ columns, to, keys }) => {
      const parents = conditionFor(tables, to, account);
      return parents ? `(${columns}) in (select ${keys} from ${to} where ${parents})` : [];
    })
    .concat(invited)
    .join(" or ");
}

function columnsFor({ name, columns }: Table, { id, role }: Account): string[] {
  return columns
    .filter((column) => !WITHHELD.test(column.name))
    .filter((column) => name !== "consultations" || role === "owner" || SHOWN_TO_VET.test(column.name))
    .map((column) => {
      const quoted = pg.escapeIdentifier(column.name);
      if (column.isBinary) return `translate(encode(${quoted}, 'base64'), e'\\n', '') as ${quoted}`;
      if (name === "consultations" && !SHOWN_TO_VET.test(column.name) && !WRITTEN_BY_CALLER.test(column.name)) {
        return `case when owner_id = ${pg.escapeLiteral(id)} then ${quoted} end as ${quoted}`;
      }
      return name === "records" && column.name === "edits" ? "edits::json" : quoted;
    });
}

/** The text of one JSON object, in pieces: for each table, the rows that are this person's. Photos are in base64. */
export async function* exportAccount(run: ScriptRunner, account: Account): AsyncGenerator<string> {
  await run("set transaction isolation level repeatable read, read only");
  yield `{"exported_at": "${new Date().toISOString()}"`;
  const tables = (await run(TABLES)) as unknown as Table[];
  for (const table of tables) {
    const condition = conditionFor(tables, table.name, account);
    if (!condition) continue;
    await run(`declare exported cursor for select row_to_json(own)::text as json from (
      select ${columnsFor(table, account).join(", ")} from ${pg.escapeIdentifier(table.name)}
      where ${condition}) own`);
    yield `,\n${JSON.stringify(table.name)}: [`;
    for (let separator = "\n"; ; separator = ",\n") {
      const rows = await run(`fetch ${ROWS_PER_FETCH} from exported`);
      if (rows.length === 0) break;
      yield separator + rows.map(({ json }) => json).join(",\n");
    }
    yield "]";
    await run("close exported");
  }
  yield "}\n";
}
