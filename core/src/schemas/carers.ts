import { z } from "zod";
import { emailField } from "./account";
import { dateField, idField, instantField, optional, timeZoneField } from "./fields";

/** "later" waits half an hour, and is dropped if the phone hears meanwhile that the dose was recorded. */
export const ALERT_CHOICES = ["on-time", "later", "off"] as const;
export type AlertChoice = (typeof ALERT_CHOICES)[number];

export const FORMER_CARER = "Former carer";

export const inviteBody = z.object({
  email: emailField,
  /** The last day. Access ends at the midnight after it, in `timeZone`. */
  until: optional(dateField),
  timeZone: timeZoneField.default("UTC"),
});

/** Once it is accepted, it is the carer's access, until either of them ends it. */
export const invitationSchema = z.object({
  id: idField,
  email: z.string(),
  until: dateField.nullable(),
  endsAt: instantField.nullable(),
  status: z.enum(["invited", "accepted"]),
  invitedAt: instantField,
  acceptedAt: instantField.nullable(),
  /** Both are null until it is accepted, so it never shows whether the address has an account. */
  carerId: idField.nullable(),
  carerName: z.string().nullable(),
  ownerId: idField,
  ownerName: z.string(),
  ownerEmail: z.string(),
});

export const alertChoiceBody = z.object({ alerts: z.enum(ALERT_CHOICES) });

/** One owner, and who else cares for their pets. */
export const householdSchema = z.object({
  ownerId: idField,
  /** The caller's accepted invitation. Null in their own household. */
  invitation: invitationSchema.pick({ id: true, until: true, endsAt: true }).nullable(),
  /** Those who can have made its records: the owner, the carers, and the latest past carers who have an account. */
  people: z.array(
    z.object({
      id: idField,
      name: z.string(),
      role: z.enum(["owner", "carer", "past-carer"]),
      until: dateField.nullable(),
    }),
  ),
  /** Their signed-in phones and browsers, as far as each has said how it alerts. A person's like ones count as one. */
  phones: z.array(z.object({ userId: idField, alerts: z.enum(ALERT_CHOICES), isThis: z.boolean() })),
});

export type Invite = z.output<typeof inviteBody>;
export type Invitation = z.output<typeof invitationSchema>;
export type HouseholdDetails = z.output<typeof householdSchema>;
