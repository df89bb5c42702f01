import { randomUUID } from "node:crypto";
import { setAvailable } from "../calls/lobby";
import { deletion, doseRow, logRow, petRow, push, reminderRow, save } from "../records/testing/rows";
import type { Json, Reply } from "./http";
import type { TestServer, TestUser } from "./test-server";

export const TINY_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

async function bodyOf(reply: Promise<Reply>): Promise<Json> {
  const { status, body } = await reply;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export type Household = Awaited<ReturnType<typeof createHousehold>>;

/**
 * An owner with a row of every kind, and a finished consultation with `pastVet`. Every text that they or the vet wrote
 * holds `mark`, so that a search finds any of it.
 */
export async function createHousehold(server: TestServer, mark = randomUUID().slice(0, 8)) {
  const [owner, pastVet] = [await server.signIn(`owner-${mark}@example.com`), await server.signInVet()];
  const date = new Date(server.clock.now()).toISOString().slice(0, 10);
  const pet = petRow({
    name: `ミケ 🐈 ${mark}`,
    birthDate: "2012-02-29",
    weightKg: 4.5359237,
    carePlan: `Plan ${mark}`,
  });
  const reminder = reminderRow(pet.id, { title: `Insulin ${mark}`, repeat: "weekly", weekdays: [0, 6] });
  const changes = [
    save("pets", pet),
    save("reminders", reminder),
    save("logs", logRow(pet.id, { date, note: `Note ${mark}`, medsGiven: [`Oil ${mark}`] })),
    save("doses", doseRow(reminder, { date, title: `Dose ${mark}` })),
    deletion("reminders", randomUUID()),
  ];
  const outcomes = await push(owner, ...changes);
  if (outcomes.some(({ refusal }) => refusal)) throw new Error(JSON.stringify(outcomes));
  await bodyOf(owner.call("PUT", "/account", { displayName: `Name ${mark}` }));
  await bodyOf(owner.call("PUT", "/device-token", { pushToken: `push-${mark}`, platform: "ios" }));

  const photoId = randomUUID();
  /** Opens a consultation with a message and a photo, which `vet` accepts unless it is to stay waiting. Gives its id. */
  async function consult(vet: TestUser, { waiting = false, caller = owner } = {}): Promise<string> {
    await setAvailable(server.context, vet.id, true);
    const request = { petId: pet.id, mode: "video", reason: `Reason ${mark}` };
    const { id } = await bodyOf(caller.call("POST", "/consultations", request));
    await bodyOf(caller.call("POST", `/consultations/${id}/messages`, { id: randomUUID(), text: `Message ${mark}` }));
    await bodyOf(caller.call("PUT", `/consultations/${id}/photos/${photoId}`, TINY_PNG));
    if (!waiting) await bodyOf(vet.call("POST", `/consultations/${id}/accept`));
    return id;
  }

  const pastId = await consult(pastVet);
  await bodyOf(owner.call("POST", `/consultations/${pastId}/end`));
  const note = { vetNote: `Summary ${mark}`, followUp: `Follow-up ${mark}` };
  await bodyOf(pastVet.call("POST", `/consultations/${pastId}/note`, { vetNote: `Before correction ${mark}` }));
  await bodyOf(pastVet.call("POST", `/consultations/${pastId}/note`, note));
  return { mark, owner, pet, reminder, date, photoId, pastVet, pastId, consult };
}
