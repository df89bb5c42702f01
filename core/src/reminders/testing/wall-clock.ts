// Wall times and instants through Intl alone, so that tests share no such code with the product.
const DAY_MS = 86_400_000;
const formats = new Map<string, Intl.DateTimeFormat>();

/** "2027-03-14 02:30" */
export function wallText(epochMs: number, timeZone: string): string {
  const format =
    formats.get(timeZone) ?? new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" });
  formats.set(timeZone, format);
  return format.format(epochMs);
}

/** The instants at which the zone's clocks show this time: none, one or two. */
export function instantsShowing(date: string, time: string, timeZone: string): number[] {
  const readings = [-DAY_MS, DAY_MS].map((shift) => withOffsetOf(shift, date, time, timeZone));
  return [...new Set(readings)].filter((atMs) => wallText(atMs, timeZone) === `${date} ${time}`).sort((a, b) => a - b);
}

function withOffsetOf(shiftMs: number, date: string, time: string, timeZone: string): number {
  const asUtc = Date.parse(`${date}T${time}Z`);
  const offsetMs = Date.parse(`${wallText(asUtc + shiftMs, timeZone).replace(" ", "T")}Z`) - (asUtc + shiftMs);
  return asUtc - offsetMs;
}

/** As RFC 5545 has it: the first of two, and the offset from before a gap. */
export function oracleInstant(date: string, time: string, timeZone: string): number {
  return instantsShowing(date, time, timeZone)[0] ?? withOffsetOf(-DAY_MS, date, time, timeZone);
}
