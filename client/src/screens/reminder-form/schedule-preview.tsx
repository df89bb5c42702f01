import { clocksAgree, doseKey, nextOccurrence, wallClockAt, type Reminder } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useNow, useSettledDoses } from "@/reminders";
import { useReminders, useToday } from "@/store";
import { Banner, Card, formatDay, Text } from "@/ui";
import { previewOf, type ReminderValues } from "./form-values";
import { describeOverlap, overlapsAfter } from "./save-reminders";
import type { FieldsProps } from "./schedule-fields";

const PREVIEW_COUNT = 4;

export function SchedulePreview({ control }: FieldsProps): ReactElement {
  const { nowMs, deviceZone } = useNow();
  const today = useToday();
  const settled = useSettledDoses();
  const rows = useWatch({ control, compute: (values: ReminderValues) => previewOf(values) });
  const overlaps = overlapsAfter(rows, useReminders().data ?? [], today);

  function nextInstants(row: Reminder, afterMs: number, count: number): number[] {
    const isSettled = (date: string): boolean => settled.has(doseKey({ reminderId: row.id, date }));
    const atMs = count > 0 ? nextOccurrence(row, afterMs, deviceZone, isSettled)?.at.getTime() : undefined;
    return atMs === undefined ? [] : [atMs, ...nextInstants(row, atMs, count - 1)];
  }
  const instants = [...new Set(rows.flatMap((row) => nextInstants(row, nowMs, PREVIEW_COUNT)))].sort((a, b) => a - b);
  const here = clocksAgree(nowMs, rows[0]?.timeZone ?? deviceZone, deviceZone) ? "" : " here";

  return (
    <>
      {overlaps.length > 0 && (
        <Banner
          tone="warning"
          title="This overlaps another reminder"
          message={overlaps.map((overlap) => describeOverlap(overlap, today)).join(" ")}
        />
      )}
      <Card eyebrow="Next alerts">
        {instants.slice(0, PREVIEW_COUNT).map((atMs) => {
          const { date, time } = wallClockAt(atMs, deviceZone);
          return (
            <View key={atMs} className="flex-row flex-wrap justify-between gap-x-3">
              <Text>{formatDay(date, today)}</Text>
              <Text variant="label" tone="teal">{`${time}${here}`}</Text>
            </View>
          );
        })}
        {instants.length === 0 && (
          <Text tone="secondary">
            {rows.length > 0 ? "None: these dates have passed." : "Complete the schedule to see its dates."}
          </Text>
        )}
      </Card>
    </>
  );
}
