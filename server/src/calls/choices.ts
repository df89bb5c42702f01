import { type CallChoices, OPEN_STATUSES, type ServerFrame } from "@senior-pet-care/core";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { consultations } from "../db/schema/consultations";
import { hasStatus, involves, type Party } from "./consultations";
import { announce } from "./events";

const COLUMNS = { owner: "ownerChoices", vet: "vetChoices" } as const;

/** Keeps a side's newest mute and camera choices, and tells the user's other devices, so that Rejoin starts as left. */
export async function keepChoices(
  context: Context,
  party: Party,
  consultationId: string,
  choices: CallChoices,
): Promise<void> {
  const column = COLUMNS[party.role];
  const isNewer = sql`coalesce((${consultations[column]} ->> 'at')::bigint, -1) <= ${choices.at}`;
  const kept = await context.db
    .update(consultations)
    .set({ [column]: choices })
    .where(and(eq(consultations.id, consultationId), involves(party), hasStatus(OPEN_STATUSES), isNewer))
    .returning({ id: consultations.id });
  if (kept.length === 0) return;
  announce(context, { kind: "frame", toUserId: party.id, frame: { type: "call:choices", consultationId, choices } });
}

/** For a device that connects during the consultation. Null if the user has changed nothing. */
export async function choicesFrame({ db }: Context, party: Party, consultationId: string): Promise<ServerFrame | null> {
  const [found] = await db
    .select({ choices: consultations[COLUMNS[party.role]] })
    .from(consultations)
    .where(and(eq(consultations.id, consultationId), involves(party)));
  return found?.choices ? { type: "call:choices", consultationId, choices: found.choices } : null;
}
