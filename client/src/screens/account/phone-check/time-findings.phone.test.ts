import { timeFindings } from "./time-findings";

const nowMs = Date.parse("2027-01-11T13:05:00Z");
const engineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
const zoneLine = (timeZone: string) => timeFindings({ nowMs, timeZone, uses12Hours: true, serverNowMs: null })[0];

test("the zone's line fails when the app's reading and the engine's differ, or the zone is unknown", () => {
  expect(zoneLine(engineZone)).toMatchObject({ status: "pass", detail: expect.stringContaining("12-hour clock") });
  expect(zoneLine("Pacific/Chatham")).toMatchObject({
    status: "fail",
    detail: expect.stringContaining("2027-01-12 02:50"),
  });
  expect(zoneLine("GMT+05:30")).toMatchObject({ status: "fail", detail: expect.stringContaining("does not know") });
});
