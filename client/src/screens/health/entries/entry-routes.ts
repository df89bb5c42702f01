import type { Dose, Entry, EntryType } from "@senior-pet-care/core";
import type { Href } from "expo-router";
import type { IconName } from "@/ui";

export const ENTRY_ICONS: Record<EntryType, IconName> = {
  breaths: "pulse-outline",
  glucose: "water-outline",
  weight: "scale-outline",
  vomiting: "sad-outline",
  diarrhoea: "rainy-outline",
  cough: "cloud-outline",
  seizure: "flash-outline",
  note: "document-text-outline",
};

/** Without a type, the screen offers them all. */
export function newEntryHref(petId: string, type?: EntryType): Href {
  return type ? `/pets/${petId}/entry?type=${type}` : `/pets/${petId}/entry`;
}

export function entryHref({ petId, date, id }: Entry): Href {
  return `/pets/${petId}/entry?date=${date}&entryId=${id}`;
}

/** For a reminder that asks for a reading. Saving the entry marks it done. */
export function askedEntryHref({ petId, date, reminderId, reminder, planned }: Dose): Href {
  return `/pets/${petId}/entry?type=${reminder?.asksFor}&reminderId=${reminderId}&slot=${planned?.slot}&date=${date}`;
}
