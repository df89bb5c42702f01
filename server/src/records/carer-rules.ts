import { editName, fieldsSetBy, Refusal, rowOf, type StoredRecord } from "@senior-pet-care/core";
import type { Access } from "./access";

const diedOn = (pet: StoredRecord): string | null => rowOf(pet as StoredRecord<"pets">)?.diedOn ?? null;

const onlyTheOwner = (deed: string): Refusal => new Refusal("forbidden", `Only the owner can ${deed}.`);

/** Throws if a carer may not turn `held`, which has no edits if it is new, into `next`. */
export function checkCarerMay({ user, carer }: Access, held: StoredRecord, next: StoredRecord): void {
  if (!carer) return;
  const { kind, edits } = next;
  if (kind === "pets" && edits === null) throw onlyTheOwner("delete a pet");
  // The app deletes a reminder by an edit, which names its maker and keeps the past. This would erase both.
  if (edits === null && !carer.mayRelay) throw onlyTheOwner("erase a reminder and its past");

  const known = new Set(held.edits?.map(editName));
  const added = (edits ?? []).filter((edit) => !known.has(editName(edit)));
  const own = added.filter(({ by }) => by === user.id);
  if (own.length < added.length && !carer.mayRelay) {
    throw new Refusal("forbidden", "This holds someone else's change, which their device must send first.");
  }
  if (kind === "profiles" && (own.length > 0 || !carer.mayRelay)) throw onlyTheOwner("change their details");
  if (kind !== "pets") return;
  if (known.size === 0 && own.length === added.length) throw onlyTheOwner("add a pet");
  // Even an edit that leaves the answer as it is would beat one that the owner has not sent yet.
  const setsDeath = own.some((edit) => fieldsSetBy(edit).includes("diedOn"));
  if (setsDeath || (!carer.mayRelay && diedOn(held) !== diedOn(next))) {
    throw onlyTheOwner("say whether a pet has died");
  }
}
