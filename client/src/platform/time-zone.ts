import { getCalendars } from "expo-localization";

/** Asks the system each time, because Hermes keeps the zone that it started in. */
export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}
