import { randomUUID } from "node:crypto";
import { addCalendarDays, instantOf, type Invitation, type Invite, Refusal } from "@senior-pet-care/core";
import { and, desc, eq, isNull, or, sql, type SQL } from "drizzle-orm";
import { refusalFor } from "../account/authenticate";
import { refund, spend, tally } from "../account/quotas";
import type { Context } from "../context";
import type { Db } from "../db/driver";
import { users } from "../db/schema/accounts";
import { carers } from "../db/schema/carers";
import { toInstant } from "../db/schema/columns";
import type { Mail } from "../gateways/mail";
import { isStanding } from "../records/access";
import { endCare, tellOfInvitations } from "./ending";
import {
  INVITATIONS_PER_CLIENT,
  INVITATIONS_PER_OWNER,
  MAILS_PER_ADDRESS,
  MAX_CARERS,
  MAX_HOUSEHOLDS_CARED_FOR,
  MAX_INVITATIONS_LISTED,
} from "./limits";
import { HOUSEHOLD_NAME } from "./names";

const { id, until, endsAt, invitedAt, acceptedAt, carerId, ownerId } = carers;
const invitationView = {
  ...{ id, until, endsAt, invitedAt, acceptedAt, carerId, ownerId },
  email: sql<string>`carers.email`,
  status: sql<Invitation["status"]>`case when carers.carer_id is null then 'invited' else 'accepted' end`,
  carerName: sql<string | null>`(select ${HOUSEHOLD_NAME} from users where users.id = carers.carer_id)`,
  ownerName: sql<string>`(select ${HOUSEHOLD_NAME} from users where users.id = carers.owner_id)`,
  ownerEmail: sql<string>`(select users.email from users where users.id = carers.owner_id)`,
};

const noSuchInvitation = (): Refusal => new Refusal("not-found", "This invitation has ended, or was withdrawn.");

const isAddressedTo = (userId: string): SQL => sql`carers.email = (select email from users where id = ${userId})`;

/** Nothing in it comes from the sender, so it cannot carry a message of theirs. */
const invitationMail = (to: string): Mail => ({
  to,
  subject: "You are invited to help care for a pet",
  paragraphs: [
    "Someone has invited you to help care for their pets in Senior Pet Care.",
    "Open the app and sign in with this e-mail address. It will show who invited you, and you can accept or decline.",
    "If you did not expect this, ignore it. Nothing is shared unless you accept.",
  ],
  consoleLine: `Invitation for ${to}: sign in with this address to see it`,
});

function findInvitations({ db, now }: Pick<Context, "db" | "now">, which: SQL | undefined): Promise<Invitation[]> {
  return db
    .select(invitationView)
    .from(carers)
    .where(and(isStanding(now()), which))
    .orderBy(desc(invitedAt), id)
    .limit(MAX_INVITATIONS_LISTED);
}

export function listCarers(context: Context, userId: string): Promise<Invitation[]> {
  return findInvitations(context, eq(ownerId, userId));
}

/** Those that wait for this person's answer. */
export function listInvitations(context: Context, userId: string): Promise<Invitation[]> {
  return findInvitations(context, and(isAddressedTo(userId), isNull(carerId)));
}

/** Makes one person's requests take turns, so that a count of their rows stays true. Gives their address. */
async function lockUser(context: Context, db: Db, userId: string): Promise<string> {
  const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId)).for("no key update");
  if (!user) throw await refusalFor({ ...context, db }, userId);
  return user.email;
}

/** Inviting an address again only changes its last day, and sends no mail. `client` is the network address. */
export async function invite(context: Context, owner: string, request: Invite, client: string): Promise<Invitation> {
  const { email } = request;
  const nowMs = context.now();
  const endMs = request.until && instantOf(addCalendarDays(request.until, 1), "00:00", request.timeZone);
  if (typeof endMs === "number" && endMs <= nowMs) throw new Refusal("invalid", "Choose today or a later day", "until");
  const lastDay = { until: request.until, endsAt: typeof endMs === "number" ? toInstant(endMs) : null };

  const { invitation, uses } = await context.db.transaction(async (db) => {
    const inTransaction = { ...context, db };
    if ((await lockUser(context, db, owner)) === email) throw new Refusal("invalid", "This is your address", "email");
    const isTheirs = and(eq(ownerId, owner), isStanding(nowMs));
    const [changed] = await db
      .update(carers)
      .set(lastDay)
      .where(and(isTheirs, eq(carers.email, email)))
      .returning(invitationView);
    if (changed) return { invitation: changed };

    if ((await db.$count(carers, isTheirs)) >= MAX_CARERS) {
      throw new Refusal("limit-reached", `You can have at most ${MAX_CARERS} carers. Remove one first.`);
    }
    const spent = [
      await spend(inTransaction, INVITATIONS_PER_OWNER, owner),
      await spend(inTransaction, INVITATIONS_PER_CLIENT, client),
    ];
    const [added] = await db
      .insert(carers)
      .values({ id: randomUUID(), ownerId: owner, email, invitedAt: toInstant(nowMs), ...lastDay })
      .returning(invitationView);
    return { invitation: added!, uses: spent };
  });

  if (uses) {
    const mails = await tally(context, MAILS_PER_ADDRESS, email);
    try {
      if (!mails.isOver) await context.mailer.send(invitationMail(email));
    } catch (error) {
      await endCare(context, eq(id, invitation.id));
      await refund(context, [...uses, mails]);
      throw error;
    }
  }
  await tellOfInvitations(context, [invitation]);
  return invitation;
}

/** Repeating it gives the same invitation. */
export async function acceptInvitation(context: Context, userId: string, invitationId: string): Promise<Invitation> {
  const nowMs = context.now();
  const accepted = await context.db.transaction(async (db) => {
    const email = await lockUser(context, db, userId);
    const [row] = await db
      .update(carers)
      .set({ carerId: userId, acceptedAt: sql`coalesce(accepted_at, ${toInstant(nowMs)}::timestamptz)` })
      .where(and(eq(id, invitationId), eq(carers.email, email), isStanding(nowMs)))
      .returning(invitationView);
    if (!row) throw noSuchInvitation();
    if ((await db.$count(carers, and(eq(carerId, userId), isStanding(nowMs)))) > MAX_HOUSEHOLDS_CARED_FOR) {
      const message = `You can care for at most ${MAX_HOUSEHOLDS_CARED_FOR} households. Leave one first.`;
      throw new Refusal("limit-reached", message);
    }
    return row;
  });
  await tellOfInvitations(context, [accepted]);
  return accepted;
}

/** The owner removes a carer or withdraws an invitation; the other person leaves or declines. */
export async function endInvitation(context: Context, userId: string, invitationId: string): Promise<void> {
  const isThis = and(eq(id, invitationId), or(eq(ownerId, userId), eq(carerId, userId), isAddressedTo(userId)));
  if ((await context.db.$count(carers, isThis)) === 0) throw noSuchInvitation();
  await endCare(context, isThis);
}
