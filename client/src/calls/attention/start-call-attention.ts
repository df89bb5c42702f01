import type { User } from "@senior-pet-care/core";
import { currentStore } from "@/store";
import type { CallSession } from "../call-types";
import { followMessages } from "../messages/follow-messages";
import { followNotes } from "../notes/follow-notes";
import { followVetRecords } from "../notes/follow-vet-records";
import { endPractice } from "../practice/practice";
import { followPush } from "../push/follow-push";
import { followStall } from "../queue-stall";
import { callServices } from "../services";
import { hasOpenCall, shownCall } from "../shown-call";
import { followCall } from "./follow-call";
import { followDuty } from "./follow-duty";
import { followQueue } from "./follow-queue";

/** Everything that follows consultations whichever screen is open. It runs inside `startCalls`' lifetime. */
export function startCallAttention(user: User): () => void {
  const services = callServices.getState();
  if (!services) throw new Error("Calls have not been started");
  const { session, lobby } = services;
  const store = currentStore();

  let stopFollowing: (() => void) | undefined;
  function follow(shown: CallSession | null): void {
    stopFollowing?.();
    stopFollowing = shown ? followCall(shown, shown === session ? user.role : "owner") : undefined;
  }

  const stops = [
    shownCall.subscribe((now, before) => now.session !== before.session && follow(now.session)),
    // A real consultation, begun on another device, pushes a practice call aside.
    session.store.subscribe((view) => hasOpenCall(view) && endPractice()),
    ...(user.role === "vet"
      ? [followQueue(lobby, session), followDuty(lobby), followVetRecords(lobby, session, store)]
      : [followNotes(lobby, store), followStall(lobby)]),
    followMessages(lobby, session, store, user.role),
    followPush(),
  ];
  shownCall.setState({ session });

  return () => {
    endPractice();
    shownCall.setState({ session: null, wantsCallScreen: false });
    stops.forEach((stop) => stop());
  };
}
