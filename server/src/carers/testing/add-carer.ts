import type { TestServer, TestUser } from "../../testing";

/** Invites a person, who is new unless one is given, and has them accept. */
export async function addCarer(
  server: TestServer,
  owner: TestUser,
  { carer, name, ...invitation }: { carer?: TestUser; name?: string; until?: string; timeZone?: string } = {},
) {
  const person = carer ?? (await server.signIn());
  if (name) await person.call("PUT", "/account", { displayName: name });
  const invited = await owner.call("POST", "/carers", { email: person.email, ...invitation });
  const { status, body } = await person.call("POST", `/invitations/${invited.body.id}/accept`);
  if (status !== 200) throw new Error(`Not accepted: ${JSON.stringify([invited.body, body])}`);
  const invitationId: string = body.id;
  return { ...person, invitationId, remove: () => owner.call("DELETE", `/carers/${invitationId}`) };
}
