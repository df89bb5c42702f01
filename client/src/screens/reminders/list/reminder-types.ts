import type { Reminder } from "@senior-pet-care/core";
import type { IconName } from "@/ui";

export const REMINDER_TYPE_LOOKS: Record<Reminder["type"], { label: string; icon: IconName }> = {
  medication: { label: "Medication", icon: "medkit-outline" },
  treatment: { label: "Treatment", icon: "water-outline" },
  appointment: { label: "Appointment", icon: "calendar-outline" },
  reading: { label: "Reading", icon: "pulse-outline" },
};
