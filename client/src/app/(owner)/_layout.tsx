export { OwnerStack as default } from "@/navigation/owner-stack";

// A screen opened from a link or an alert gets the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };
