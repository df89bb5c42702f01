import { Temporal } from "temporal-polyfill";
import { afterEach, expect, test, vi } from "vitest";
import { HOUR_MS, MINUTE_MS } from "./calendar";
import { instantOf, isTimeZone, wallClockAt } from "./zones";

afterEach(() => void vi.restoreAllMocks());

test("an engine that cannot label the parts of a date, like Hermes on iOS, still converts", () => {
  vi.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mockImplementation(function (date) {
    return [{ type: "literal", value: this.format(date) }];
  });

  expect(instantOf("2027-07-01", "00:05", "America/St_Johns")).toBe(Date.parse("2027-07-01T02:35Z"));
  expect(wallClockAt(Date.parse("2027-01-06T10:00Z"), "Pacific/Kiritimati")).toEqual({
    date: "2027-01-07",
    time: "00:00",
  });
});

test.each([
  ["Europe/London", "2026-01-01"],
  ["America/Santiago", "2026-01-01"],
  ["Australia/Lord_Howe", "2026-01-01"],
  ["Africa/Casablanca", "2026-01-01"],
  ["Pacific/Apia", "2011-01-01"],
  ["America/New_York", "1966-01-01"],
])("%s agrees with Temporal around four clock changes from %s", (zone, from) => {
  let change = Temporal.PlainDate.from(from).toZonedDateTime(zone);
  for (let count = 0; count < 4; count++) {
    change = change.getTimeZoneTransition("next");
    for (let afterMs = -26 * HOUR_MS; afterMs <= 26 * HOUR_MS; afterMs += 30 * MINUTE_MS) {
      const moment = change.add({ milliseconds: afterMs });
      const { date, time } = wallClockAt(moment.epochMilliseconds, zone);
      expect(`${date}T${time}`).toBe(moment.toString().slice(0, 16));

      const wall = change.toPlainDateTime().add({ milliseconds: afterMs });
      const [day, clock] = wall.toString({ smallestUnit: "minute" }).split("T");
      expect(instantOf(day, clock, zone)).toBe(wall.toZonedDateTime(zone).epochMilliseconds);
    }
  }
});

test.each([
  ["h12", "America/Halifax"],
  ["h11", "Asia/Kathmandu"],
  ["h24", "Pacific/Chatham"],
])("a phone that insists on the %s clock still reads every hour in %s", (hourCycle, zone) => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, { ...options, hourCycle });
  });

  // Near a clock change no remembered offset is used, so each hour is read afresh.
  const start = Temporal.PlainDate.from("1985-06-01").toZonedDateTime(zone).getTimeZoneTransition("next");
  for (let hours = -24; hours <= 24; hours++) {
    const moment = start.add({ hours });
    const { date, time } = wallClockAt(moment.epochMilliseconds, zone);
    expect(`${date}T${time}`).toBe(moment.toString().slice(0, 16));
  }
});

test("a year that is only half typed still converts", () => {
  expect(instantOf("0002-01-06", "08:00", "Etc/GMT-3")).toBe(Date.parse("0002-01-06T05:00Z"));
});

test("only IANA names are zones", () => {
  const zones = ["UTC", "GMT", "CET", "Asia/Kolkata", "Asia/Calcutta", "Etc/GMT+12", "europe/paris"];
  expect(zones.filter(isTimeZone)).toEqual(zones);
  expect(["", "PST", "ist", "+01:00", "Mars/Olympus", "2027-01-06T00:00Z"].filter(isTimeZone)).toEqual([]);
});
