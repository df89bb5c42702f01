import type { Role } from "@senior-pet-care/core";

export const DELETE_WORD = "DELETE";

export function isDeleteWord(typed: string): boolean {
  return (
    typed
      .normalize("NFKC")
      .replace(/[\s\p{Cf}]/gu, "")
      .toUpperCase() === DELETE_WORD
  );
}

/** Everything that signing out would cost, the worst first. */
export function signOutWarning(state: { role: Role; unsentCount: number; isInCall: boolean }): string {
  const { role, unsentCount, isInCall } = state;
  const changes = unsentCount === 1 ? "1 change has" : `${unsentCount} changes have`;
  return [
    unsentCount > 0 &&
      `${changes} not reached the server. This device can keep your data, and send it when you next sign in here.`,
    isInCall && "Your consultation will end.",
    role === "owner"
      ? "Reminders will stop on this device until you sign in again."
      : "You will stop getting requests on this device, and drafts of notes will be lost.",
  ]
    .filter(Boolean)
    .join(" ");
}
