import {
  addCalendarDays,
  describeInstant,
  describeStep,
  describeTime,
  isRunning,
  VET_LOG_DAYS,
  type CalendarDate,
  type MedicineSummary,
  type Now,
  type PetBrief,
} from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNow } from "@/reminders";
import { Card, formatShortDate, Text } from "@/ui";
import { describeStates, DoseMark, FIXED_TEXT, MarkLegend } from "@/screens/reminders/medicine/dose-marks";

/** A column for each day, with its doses from top to bottom. A line marks a day on which the medicine changed. */
function DoseGrid({ medicine, days }: { medicine: MedicineSummary; days: CalendarDate[] }): ReactElement {
  return (
    <View className="flex-row py-1">
      {days.map((day) => {
        const states = medicine.doses.filter((dose) => dose.day === day).map(({ state }) => state);
        const isChanged = medicine.changes.some((change) => change.day === day);
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${formatShortDate(day)}: ${describeStates(states)}`}
            className={`flex-1 items-center gap-1 border-l ${isChanged ? "border-teal" : "border-transparent"}`}
          >
            <Text variant="caption" tone={isChanged ? "teal" : "secondary"} {...FIXED_TEXT}>
              {Number(day.slice(8))}
            </Text>
            {states.map((state, index) => (
              <DoseMark key={index} state={state} />
            ))}
          </View>
        );
      })}
    </View>
  );
}

function describeLastGiven({ lastGiven }: MedicineSummary, now: Now): string {
  if (!lastGiven) return "No dose recorded";
  const when = describeInstant(Date.parse(lastGiven.at), now);
  return lastGiven.isTimeKnown ? `Last given ${when}` : `Last given: the dose due ${when}, time not known`;
}

function Medicine({
  medicine,
  days,
  now,
}: {
  medicine: MedicineSummary;
  days: CalendarDate[];
  now: Now;
}): ReactElement {
  const { title, regimen, instructions, enabled, lastGiven, doses, changes } = medicine;
  const status = !isRunning(medicine, now) ? " (ended)" : enabled ? "" : " (paused)";
  const remarks = doses.flatMap(({ day, time, amount, reason, isAsPlanned }) => {
    const what = [!isAsPlanned && amount, reason && `“${reason}”`].filter(Boolean).join(", ");
    return what ? { day, text: `${time ? `${describeTime(time, now.hour12)} dose` : "Unplanned dose"}: ${what}` } : [];
  });
  return (
    <View role="group" aria-label={title} className="border-b border-line pb-3">
      <Text variant="label">{title + status}</Text>
      {regimen.map((step) => (
        <Text key={step.startDate} variant="caption" tone="main">
          {describeStep(step, medicine, now)}
        </Text>
      ))}
      {Boolean(instructions) && <Text variant="caption">{instructions}</Text>}
      <Text variant="caption" tone={lastGiven ? "success" : "warning"}>
        {describeLastGiven(medicine, now)}
      </Text>
      {doses.length > 0 && <DoseGrid medicine={medicine} days={days} />}
      {[...changes, ...remarks]
        .sort((a, b) => a.day.localeCompare(b.day))
        .map((line, index) => (
          <Text key={index} variant="caption" tone={changes.includes(line) ? "teal" : "secondary"}>
            {`${formatShortDate(line.day)} · ${line.text}`}
          </Text>
        ))}
    </View>
  );
}

/** `nowMs` is the server's time, so that "today" is right on a device whose clock is wrong. */
export function MedicinesCard({
  brief: { medications, today },
  nowMs,
}: {
  brief: PetBrief;
  nowMs: number;
}): ReactElement {
  const now = { ...useNow(), nowMs };
  const days = Array.from({ length: VET_LOG_DAYS }, (_, index) => addCalendarDays(today, index + 1 - VET_LOG_DAYS));
  return (
    <Card eyebrow="Medications" aside={<Text variant="caption">{`Last ${VET_LOG_DAYS} days`}</Text>}>
      {medications.length === 0 && <Text tone="secondary">None recorded</Text>}
      {medications.map((medicine) => (
        <Medicine key={medicine.id} medicine={medicine} days={days} now={now} />
      ))}
      <MarkLegend states={medications.flatMap(({ doses }) => doses.map(({ state }) => state))} />
    </Card>
  );
}
