import {
  addressOf,
  alreadyDeleted,
  mergeRecords,
  overwriteRecord,
  parseRecord,
  Refusal,
  rowOf,
  type Author,
  type Draft,
  type Outcome,
  type PullQuery,
  type PushReply,
  type RecordAddress,
  type RecordKind,
  type RowOf,
  type StoredRecord,
  type SyncRequest,
} from "@senior-pet-care/core";
import type { Context } from "../context";
import { MAX_LIST_BYTES } from "../limits";
import { accessTo, everyAccess, type Access } from "./access";
import type { Change } from "./decide";
import { pullPage } from "./pull";
import { orRefusal, tooMuchToList } from "./refusals";
import { mapInSlices } from "./slices";
import { createTurns } from "./turns";
import { createWriter } from "./write";

export interface Records {
  /** Merges a device's copies of records with the server's. */
  push(access: Access, request: SyncRequest & { records: unknown[] }): Promise<PushReply>;
  /** The next page, as JSON. */
  pull(access: Access, query: PullQuery): Promise<string>;
  /** Changes one record on the server's own behalf. Gives the record as it then is, or its pet's if that is deleted. */
  change<Kind extends RecordKind>(
    access: Access,
    address: RecordAddress<Kind>,
    apply: (held: StoredRecord<Kind>, author: Author) => StoredRecord<Kind>,
  ): Promise<StoredRecord<Kind>>;
  /** Saves a whole row, and gives the row that results. */
  put<Kind extends RecordKind>(
    access: Access,
    kind: Kind,
    row: Draft<Kind> & { updatedAt: string },
  ): Promise<RowOf<Kind>>;
  /** Reads in the household's turn, so that it has only one large reply in memory at a time. */
  read<Result>(access: Access, work: () => Promise<Result>): Promise<Result>;
  /** Joins the rows of a person's own household and of those that they care for. */
  list<Row>(user: Access["user"], rowsOf: (ownerId: string) => Promise<Row[]>): Promise<Row[]>;
}

/** The row of a record that must be there. */
function liveRow<Kind extends RecordKind>(record: StoredRecord<Kind>): RowOf<Kind> {
  const row = rowOf(record);
  if (row === null) throw alreadyDeleted(record.kind);
  return row;
}

function mergeFromDevice(input: unknown, nowMs: number): Change {
  const { kind, key, petId, edits } = parseRecord(input);
  // A clock that is ahead must not let an edit beat those that are made after it arrives.
  const sent = {
    kind,
    key,
    petId,
    edits: edits && edits.map((edit) => (edit.at > nowMs ? { ...edit, at: nowMs } : edit)),
  };
  return { address: { kind, key, petId }, apply: (held) => mergeRecords(held, sent) };
}

export function createRecords(context: Context): Records {
  const write = createWriter(context);
  const inTurn = createTurns();

  async function push(access: Access, request: SyncRequest & { records: unknown[] }): Promise<PushReply> {
    const checked = await mapInSlices(request.records, (input) =>
      orRefusal(() => mergeFromDevice(input, context.now())),
    );
    const changes = checked.filter((change): change is Change => !(change instanceof Refusal));
    const written = await write(access, changes, request);
    const outcomes: Outcome[] = [];
    for (const change of checked) {
      const outcome = change instanceof Refusal ? change : written.outcomes.shift();
      if (outcome === undefined) break;
      outcomes.push(outcome instanceof Refusal ? { refusal: outcome.body } : { record: outcome });
    }
    return { outcomes, receipt: written.receipt, from: `${written.write.from}`, to: `${written.write.to}` };
  }

  const change: Records["change"] = (access, address, apply) =>
    inTurn(access.ownerId, async () => {
      type Held = Parameters<typeof apply>[0];
      const author = { device: "server", userId: access.user.id, nowMs: context.now() };
      const [outcome] = (await write(access, [{ address, apply: (held) => apply(held as Held, author) }])).outcomes;
      if (outcome instanceof Refusal) throw outcome;
      return outcome as Held;
    });

  const read: Records["read"] = ({ user, ownerId }, work) =>
    inTurn(ownerId, async () => {
      // A carer may have been removed while the request waited. A write checks for itself.
      await accessTo(context, user, ownerId);
      return work();
    });

  async function list<Row>(user: Access["user"], rowsOf: (ownerId: string) => Promise<Row[]>): Promise<Row[]> {
    const lists: Row[][] = [];
    for (const access of await everyAccess(context, user)) {
      if (lists.length > 0 && JSON.stringify(lists).length > MAX_LIST_BYTES) throw tooMuchToList();
      lists.push(await read(access, () => rowsOf(access.ownerId)));
    }
    return lists.flat();
  }

  return {
    push: (access, request) => inTurn(access.ownerId, () => push(access, request)),
    pull: (access, query) => read(access, () => pullPage(context, access.ownerId, query)),
    change,
    put: async (access, kind, row) =>
      liveRow(await change(access, addressOf(kind, row), (held, author) => overwriteRecord(held, row, author))),
    read,
    list,
  };
}
