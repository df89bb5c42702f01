import { DAY_MS } from "@senior-pet-care/core";
import type { Quota } from "../limits";

/** Invited and accepted together. */
export const MAX_CARERS = 10;
export const MAX_HOUSEHOLDS_CARED_FOR = 20;
export const MAX_INVITATIONS_LISTED = 50;
/** The latest to have joined. Earlier ones read as "Former carer". */
export const MAX_PAST_CARERS_NAMED = 100;

export const INVITATIONS_PER_OWNER: Quota = { name: "invitations-per-owner", max: 20, windowMs: DAY_MS };
export const INVITATIONS_PER_CLIENT: Quota = { name: "invitations-per-client", max: 300, windowMs: DAY_MS };
/** Past it, an invitation only shows in the app. A refusal would tell one owner of others' invitations. */
export const MAILS_PER_ADDRESS: Quota = { name: "invitation-mails", max: 3, windowMs: DAY_MS };

/** How long after a restore a carer's devices may send the edits of others. */
export const RELAY_AFTER_RESTORE_MS = 14 * DAY_MS;
