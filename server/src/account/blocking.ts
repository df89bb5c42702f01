import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { users } from "../db/schema/accounts";
import { signOutEverywhere } from "./sign-ins";

/** Blocking ends the user's sign-ins and refuses new ones. Their data stays, on the server and on their devices. */
export async function setBlocked(
  context: Pick<Context, "db" | "bus">,
  userId: string,
  blocked: boolean,
): Promise<void> {
  await context.db.update(users).set({ blocked }).where(eq(users.id, userId));
  if (blocked) await signOutEverywhere(context, userId);
}
