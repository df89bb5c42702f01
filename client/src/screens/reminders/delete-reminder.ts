import type { Reminder } from "@senior-pet-care/core";
import { currentStore } from "@/store";
import { confirm } from "@/ui";

/** Asks first. */
export async function deleteReminder({ id, petId, title, time }: Reminder): Promise<void> {
  const isConfirmed = await confirm({
    title: `Delete ${title} at ${time}?`,
    message: "Its alerts stop. Doses that you have recorded are kept.",
    confirmLabel: "Delete reminder",
    destructive: true,
  });
  if (isConfirmed) await currentStore().remove("reminders", { id, petId });
}
