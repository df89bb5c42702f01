import {
  latestDateOnEarth,
  parseRow,
  RECORD_KINDS,
  Refusal,
  rowProblem,
  type AnyRow,
  type Change,
  type ChangeOutcome,
  type RecordKind,
  type RowOf,
  type Tombstone,
} from "@senior-pet-care/core";
import type { Context } from "../context";
import { deleteRecord } from "./delete-record";
import { withLedger, type Ledger } from "./ledger";
import { notFound, refused, saveRows } from "./save-rows";

function checkedRow(kind: RecordKind, input: unknown, nowMs: number): AnyRow | Refusal {
  try {
    const row = parseRow(kind, input);
    const problem = rowProblem(row, latestDateOnEarth(nowMs));
    return problem ? new Refusal("invalid", problem.message, problem.field) : row;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

async function applyInOrder(ledger: Ledger, changes: Change[]): Promise<ChangeOutcome[]> {
  const outcomes: ChangeOutcome[] = [];
  const saves: { index: number; kind: RecordKind; row: AnyRow }[] = [];
  for (const [index, change] of changes.entries()) {
    if (change.action === "delete") {
      const tombstone = { kind: change.kind, id: change.id };
      await deleteRecord(ledger, tombstone, { evenIfUnknown: true });
      outcomes[index] = { result: "deleted", tombstone };
      continue;
    }
    const row = checkedRow(change.kind, change.row, ledger.nowMs);
    if (row instanceof Refusal) outcomes[index] = refused(row);
    else saves.push({ index, kind: change.kind, row });
  }
  for (const kind of RECORD_KINDS) {
    const ofKind = saves.filter((save) => save.kind === kind);
    if (ofKind.length === 0) continue;
    const results = await saveRows(
      ledger,
      kind,
      ofKind.map(({ row }) => row),
    );
    ofKind.forEach(({ index }, position) => (outcomes[index] = results[position]!));
  }
  return outcomes;
}

/** Applies a device's changes in one transaction: deletes, then pets, then what belongs to them. */
export function applyChanges(context: Context, ownerId: string, changes: Change[]): Promise<ChangeOutcome[]> {
  return withLedger(context, ownerId, (ledger) => applyInOrder(ledger, changes));
}

/** Gives the row that won, or throws why none did. */
export async function saveOne<Kind extends RecordKind>(
  context: Context,
  ownerId: string,
  kind: Kind,
  row: RowOf<Kind>,
): Promise<RowOf<Kind>> {
  const [outcome] = await applyChanges(context, ownerId, [{ action: "save", kind, row }]);
  if (outcome?.result === "saved") return outcome.row as RowOf<Kind>;
  if (outcome?.result !== "refused") throw new Refusal("deleted", "That pet or reminder has been deleted.");
  throw new Refusal(outcome.refusal.error, outcome.refusal.message, outcome.refusal.field);
}

/** Deleting twice is the same as deleting once. */
export async function deleteOne(context: Context, ownerId: string, tombstone: Tombstone): Promise<void> {
  if (!(await withLedger(context, ownerId, (ledger) => deleteRecord(ledger, tombstone)))) throw notFound();
}
