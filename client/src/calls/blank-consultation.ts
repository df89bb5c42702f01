import type { Consultation } from "@senior-pet-care/core";

/** Every field of a consultation that can be empty, empty. For one that does not come from the server. */
export const BLANK_CONSULTATION = {
  petId: null,
  ownerId: null,
  vetId: null,
  callerId: null,
  reason: null,
  acceptedAt: null,
  startedAt: null,
  endedAt: null,
  endReason: null,
  deadlineAt: null,
  vetNote: null,
  followUp: null,
  followUpOn: null,
  notedAt: null,
  referredAt: null,
  handBackReason: null,
  vetLicenceNumber: null,
  vetLicenceRegion: null,
  petName: null,
  vetName: null,
  urgentSigns: [],
  noteVersions: [],
  needsText: false,
  messageCount: 0,
} satisfies Partial<Consultation>;
