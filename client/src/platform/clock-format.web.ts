// A page cannot read the system's setting. The browser's language decides, as it does for the time fields.
const IS_12_HOUR = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12 === true;

export function uses12HourClock(): boolean {
  return IS_12_HOUR;
}
