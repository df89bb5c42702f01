import type { Consultation, Role } from "@senior-pet-care/core";
import type { Absence } from "@/calls/call-types";
import { otherName } from "@/calls/wording";

export interface Invitation {
  title: string;
  message: string;
  action: string;
}

/** How a consultation that goes on without this app is offered, on the Call screen and in the bar. */
export function invitationTo(consultation: Consultation, why: Absence, role: Role): Invitation {
  const name = otherName(consultation, role);
  if (consultation.status === "requested") {
    const message = "No vet has answered yet. Rejoin to be connected as soon as one does.";
    return { title: "Your request is still waiting", message, action: "Rejoin" };
  }
  const invitations: Record<Absence, Invitation> = {
    "vet-ready": {
      title: `${name} is ready`,
      message: "Your microphone and camera stay off until you join.",
      action: "Join",
    },
    away: {
      title: "Your call is still going",
      message: `Rejoin ${name}, with your microphone and camera as you left them.`,
      action: "Rejoin",
    },
    replaced: {
      title: "The call moved to another device",
      message: "The microphone and camera are off here. Rejoin to bring the call back.",
      action: "Rejoin",
    },
  };
  return invitations[why];
}
