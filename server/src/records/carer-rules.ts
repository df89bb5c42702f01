import { editName, Refusal, rowOf, type StoredRecord } from "@senior-pet-care/core";
import type { Access } from "./access";

const diedOn = (pet: StoredRecord): string | null => rowOf(pet as StoredRecord<"pets">)?.diedOn ?? null;

const onlyTheOwner = (deed: string): Refusal => new Refusal("forbidden", `Only the owner can ${deed}.`);

/** Throws if a carer may not turn `held`, which has no edits if it is new, into `next`. */
export function checkCarerMay({ user, carer }: Access, held: StoredRecord, next: StoredRecord): void {
  if (!carer) return;
  const { kind, edits } = next;
  if (kind === "pets" && edits === null) throw onlyTheOwner("delete a pet");

  const known = new Set(held.edits?.map(editName));
  const added = (edits ?? []).filter((edit) => !known.has(editName(edit)));
  const own = added.filter(({ by }) => by === user.id);
  if (own.length < added.length && !carer.mayRelay) {
    throw new Refusal("forbidden", "This holds someone else's change, which their device must send first.");
  }
  if (kind === "profiles" && (own.length > 0 || !carer.mayRelay)) throw onlyTheOwner("change their details");
  if (kind !== "pets") return;
  if (known.size === 0 && own.length === added.length) throw onlyTheOwner("add a pet");
  // A whole-row PUT sets every field, so what counts is whether the answer changes.
  const hasChanged = diedOn(held) !== diedOn(next);
  if (hasChanged && (!carer.mayRelay || own.some(({ values }) => "diedOn" in values))) {
    throw onlyTheOwner("say whether a pet has died");
  }
}
