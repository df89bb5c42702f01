import { isDated, RECORD_KINDS, type Consultation, type Message } from "@senior-pet-care/core";
import type { MessagesApi } from "@/calls/messages/messages-api";
import type { Store } from "@/store/create-store";
import { ALL_DAYS } from "@/store/stored-records";

/** Every record of the account, by kind. Pets that others share with it are theirs to export. */
export async function exportRecords(store: Store): Promise<Record<string, object[]>> {
  const petIds = (await store.pets()).filter(({ sharedBy }) => sharedBy === null).map(({ id }) => id);
  const own = new Set([store.userId, ...petIds]);
  const records: Record<string, object[]> = {};
  for (const kind of RECORD_KINDS) {
    const rows: object[][] = [];
    // One pet at a time, so that the screen keeps drawing.
    if (isDated(kind)) for (const petId of petIds) rows.push(await store.days(kind, { petId, ...ALL_DAYS }));
    else rows.push((await store.all(kind)).filter((row) => own.has("petId" in row ? row.petId : row.id)));
    records[kind] = rows.flat();
  }
  return records;
}

type ExportedMessage = Message & { jpeg: string | null };

/** Messages and their photos are kept on the server alone. */
export async function withMessages(
  consultations: Consultation[],
  api: Pick<MessagesApi, "list" | "readPhoto">,
): Promise<(Consultation & { messages: ExportedMessage[] })[]> {
  const exported = [];
  for (const consultation of consultations) {
    const messages: ExportedMessage[] = [];
    for (const message of consultation.messageCount > 0 ? await api.list(consultation.id, 0) : []) {
      messages.push({ ...message, jpeg: message.photo && (await api.readPhoto(message)) });
    }
    exported.push({ ...consultation, messages });
  }
  return exported;
}
