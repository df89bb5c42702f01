import { openMedia } from "@/platform/calls/media";
import { callServices } from "../services";
import { shownCall } from "../shown-call";
import { createPracticeSession } from "./practice-session";

/** Puts a scripted session behind the real screens. */
export async function startPractice(): Promise<void> {
  endPractice();
  const session = createPracticeSession(openMedia, endPractice);
  shownCall.setState({ session, isPractice: true });
  try {
    await session.join();
  } catch (error) {
    endPractice();
    throw error;
  }
}

export function endPractice(): void {
  const { session, isPractice } = shownCall.getState();
  if (!isPractice) return;
  session?.hangUp();
  shownCall.setState({ session: callServices.getState()?.session ?? null, isPractice: false });
}
