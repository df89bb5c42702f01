import { reminderSchema } from "@senior-pet-care/core";

const fits = (title: string): boolean => reminderSchema.shape.title.safeParse(title).success;

/** A follow-up on one line, cut at a word if a reminder's title cannot hold it all. */
export function followUpTitle(followUp: string): string {
  const line = followUp.trim().replace(/\s+/g, " ");
  if (fits(line)) return line;
  let start = "";
  for (const character of line) {
    if (!fits(`${start}${character}…`)) break;
    start += character;
  }
  // Some scripts have no spaces, and a cut in the middle of "12.5" would change a dose.
  return `${start.replace(/ \S*$|[\d.,]+$/, "")}…`;
}
