import { describeTime, HOUR_MS, isTimeZone, MINUTE_MS, wallClockAt } from "@senior-pet-care/core";
import { format } from "date-fns";
import { openDateSettings } from "@/platform/system-settings";
import { settingsRemedy, type Finding } from "./finding";

const TOLERANCE_MS = 2 * MINUTE_MS;
const SET_AUTOMATICALLY = "Turn on automatic date and time in the system's settings.";

export interface TimeFacts {
  nowMs: number;
  timeZone: string;
  uses12Hours: boolean;
  /** Null while the server cannot be reached. */
  serverNowMs: number | null;
}

const wrong = (label: string, detail: string): Finding => ({
  label,
  status: "fail",
  detail,
  remedy: settingsRemedy(openDateSettings),
});

/** Reminders reckon with the zone's name, so their reading is held against the engine's own, morning and evening. */
function zoneFinding({ nowMs, timeZone, uses12Hours }: TimeFacts): Finding {
  const label = "Time zone and clock format";
  if (!isTimeZone(timeZone)) return wrong(label, `The app does not know the zone “${timeZone}”. ${SET_AUTOMATICALLY}`);
  const setting = `${timeZone}, ${uses12Hours ? 12 : 24}-hour clock`;
  for (const atMs of [nowMs, nowMs + 12 * HOUR_MS]) {
    const { date, time } = wallClockAt(atMs, timeZone);
    const expected = format(atMs, "yyyy-MM-dd HH:mm");
    if (`${date} ${time}` !== expected) {
      const detail = `${setting}. The app reads ${expected} as ${date} ${time}. Close the app fully, and open it again.`;
      return { label, status: "fail", detail };
    }
  }
  return {
    label,
    status: "pass",
    detail: `${setting}. The app reads the time as ${describeTime(wallClockAt(nowMs, timeZone).time, uses12Hours)}.`,
  };
}

function clockFinding({ nowMs, serverNowMs }: TimeFacts): Finding {
  const label = "Clock";
  if (serverNowMs === null)
    return { label, status: "untested", detail: "It is compared with the server's once you are online." };
  const aheadMs = nowMs - serverNowMs;
  if (Math.abs(aheadMs) < TOLERANCE_MS) return { label, status: "pass", detail: "It agrees with the server's." };
  const minutes = Math.round(Math.abs(aheadMs) / MINUTE_MS);
  return wrong(label, `It is ${minutes} minutes ${aheadMs > 0 ? "fast" : "slow"}. ${SET_AUTOMATICALLY}`);
}

export const timeFindings = (facts: TimeFacts): Finding[] => [zoneFinding(facts), clockFinding(facts)];
