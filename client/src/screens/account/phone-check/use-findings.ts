import { SECOND_MS, type Role } from "@senior-pet-care/core";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useStore } from "zustand";
import { useLobbyView } from "@/calls/hooks";
import { callServices } from "@/calls/services";
import { uses12HourClock } from "@/platform/clock-format";
import { isInFront } from "@/platform/foreground";
import { deviceTimeZone } from "@/platform/time-zone";
import { alertFinding, alertTrial, lookForArrival } from "./alert-trial";
import { runCallTrial, RUNNING_CALLS, UNTESTED_CALLS } from "./call-trial";
import type { Finding } from "./finding";
import { readSettingsFindings } from "./settings-findings";
import { timeFindings } from "./time-findings";

interface Reading {
  nowMs: number;
  settings: Finding[];
  time: Finding[];
}

/** Read again every second, so a line mends itself as soon as its setting is changed. Null until the first reading. */
export function useDeviceFindings(role: Role): { alerts: Finding[]; time: Finding[] } | null {
  const [reading, setReading] = useState<Reading | null>(null);
  const isConnected = useLobbyView(({ connected }) => connected);
  const trial = useStore(alertTrial);

  useFocusEffect(
    useCallback(() => {
      async function read(): Promise<void> {
        const [settings] = await Promise.all([readSettingsFindings(role), lookForArrival()]);
        const nowMs = Date.now();
        const serverNowMs = (isConnected && callServices.getState()?.session.now()) || null;
        const time = timeFindings({ nowMs, serverNowMs, timeZone: deviceTimeZone(), uses12Hours: uses12HourClock() });
        setReading({ nowMs, settings, time });
      }
      void read();
      const timer = setInterval(() => isInFront() && void read(), SECOND_MS);
      return () => clearInterval(timer);
    }, [role, isConnected]),
  );

  return reading && { alerts: [...reading.settings, alertFinding(trial, reading.nowMs)], time: reading.time };
}

/** Leaving the screen abandons the trial, so that the microphone never stays open behind another. */
export function useCallTrial(): { findings: Finding[]; isRunning: boolean; run(): Promise<void> } {
  const [findings, setFindings] = useState(UNTESTED_CALLS);
  const running = useRef<AbortController | null>(null);
  useFocusEffect(useCallback(() => () => running.current?.abort(), []));

  async function run(): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setFindings(RUNNING_CALLS);
    const found = await runCallTrial(signal);
    running.current = null;
    setFindings(signal.aborted ? UNTESTED_CALLS : found);
  }

  return { findings, isRunning: findings === RUNNING_CALLS, run };
}
