import type { Consultation, Role } from "@senior-pet-care/core";

export const OFFLINE = "You're offline";
const NO_VET_ANSWERED = "No vet could answer, try again";

export function otherName(consultation: Consultation, role: Role): string {
  return role === "vet" ? consultation.ownerName : (consultation.vetName ?? "The vet");
}

export function outcomeTitle({ status, startedAt }: Consultation): string {
  if (status === "expired") return NO_VET_ANSWERED;
  if (status === "cancelled") return "Request cancelled";
  if (status === "failed") return startedAt ? "The connection was lost" : "The call could not connect";
  return "Call ended";
}

/** Null for a consultation in which the two sides never met. */
export function talkTimeMs({ startedAt, endedAt }: Consultation): number | null {
  return startedAt && endedAt ? Date.parse(endedAt) - Date.parse(startedAt) : null;
}
