import {
  FORMER_CARER,
  type Consultation,
  type EndReason,
  type QueueEntry,
  type Role,
  type UrgentSign,
} from "@senior-pet-care/core";

export const OFFLINE = "You're offline";

export function otherName(consultation: Consultation, role: Role): string {
  return role === "vet" ? consultation.callerName : (consultation.vetName ?? "The vet");
}

export function petNameOf({ petName, ownerId }: Consultation): string {
  return petName ?? (ownerId ? "Deleted pet" : "Deleted account");
}

/** For a vet who is not looking at the queue. Null when it is empty. */
export function describeWaiting(queue: QueueEntry[]): string | null {
  if (queue.length === 0) return null;
  const urgent = queue.filter(({ urgentSigns }) => urgentSigns.length > 0).length;
  return `${queue.length} ${queue.length === 1 ? "request" : "requests"} waiting${urgent ? `, ${urgent} urgent` : ""}`;
}

/** "Licence 7012345, England" */
export function describeLicence({ vetLicenceNumber, vetLicenceRegion }: Consultation): string | null {
  return vetLicenceNumber && `Licence ${vetLicenceNumber}, ${vetLicenceRegion}`;
}

export const URGENT_SIGN_LABELS: Record<UrgentSign, string> = {
  breathing: "Trouble breathing, or blue or pale gums",
  collapse: "Collapsed",
  seizure: "A seizure",
  bleeding: "Bleeding for 5 minutes",
  urine: "Straining, but no urine",
  belly: "Swollen belly, and retching",
  poison: "May have eaten poison",
  injury: "A serious injury",
};

const OUTCOME_TITLES: Record<EndReason, string> = {
  "hung-up": "Call ended",
  cancelled: "Request cancelled",
  unanswered: "No vet could answer, try again",
  "connection-lost": "The connection was lost",
  "not-connected": "The call did not connect",
  "handed-back": "The vet handed your call back",
  "vet-withdrawn": "The vet is no longer available",
  "server-fault": "The call could not be set up",
};

export function outcomeTitle({ endReason }: Consultation): string {
  return OUTCOME_TITLES[endReason ?? "hung-up"];
}

/** It ended though the owner still needed a vet, so they are urged to ask again. */
export function wasCutShort({ endReason }: Consultation): boolean {
  return endReason !== null && endReason !== "hung-up" && endReason !== "cancelled";
}

/** Null for a consultation in which the two sides never heard each other. */
export function talkTimeMs({ startedAt, endedAt, endReason }: Consultation): number | null {
  return startedAt && endedAt && endReason !== "not-connected" ? Date.parse(endedAt) - Date.parse(startedAt) : null;
}

/** Who asked, as someone in the household reads it. A call that was kept before there were carers names no caller. */
export function askerName({ callerId, callerName }: Consultation, ownId: string | undefined): string {
  return (callerId ? callerId !== ownId : callerName === FORMER_CARER) ? callerName : "You";
}
