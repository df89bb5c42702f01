import type { User } from "@senior-pet-care/core";
import type { Context } from "../context";
import { notFound } from "./refusals";

/** A person's access to one owner's records. */
export interface Access {
  ownerId: string;
  user: User;
}

/** The one check of whose records a person may read and change. Without `ownerId`, their own. */
export async function accessTo(_context: Context, user: User, ownerId: string = user.id): Promise<Access> {
  if (ownerId !== user.id) throw notFound();
  return { ownerId, user };
}

/** Whose open apps are told that this owner's records have changed. */
export async function peopleWithAccess(_context: Context, ownerId: string): Promise<string[]> {
  return [ownerId];
}
