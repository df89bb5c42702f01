import {
  byEntryTime,
  describeLimits,
  describeReading,
  ENTRY_LABELS,
  ENTRY_TYPES,
  readingFlag,
  VET_LOG_DAYS,
  type Entry,
  type PetBrief,
} from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWeightUnit } from "@/store";
import { Card, formatDay, formatTime, Text } from "@/ui";

function Line({ entry, brief }: { entry: Entry; brief: PetBrief }): ReactElement {
  const reading = describeReading(entry, useWeightUnit());
  const flag = readingFlag(entry, brief.pet.glucoseLimits);
  return (
    <Text variant="caption" tone={flag ? "warning" : "main"}>
      {[formatTime(entry.time), reading, flag, entry.note && `“${entry.note}”`].filter(Boolean).join(" · ")}
    </Text>
  );
}

/** By type, so that a run of readings can be read down. Newest day first, in the owner's own time. */
export function RecentEntries({ brief }: { brief: PetBrief }): ReactElement | null {
  const { pet, today } = brief;
  if (brief.entries.length === 0) return null;
  return (
    <Card eyebrow="Readings and symptoms" aside={<Text variant="caption">{`Last ${VET_LOG_DAYS} days`}</Text>}>
      {ENTRY_TYPES.map((type) => {
        const entries = brief.entries.filter((entry) => entry.type === type).sort(byEntryTime);
        if (entries.length === 0) return null;
        return (
          <View key={type} role="group" aria-label={ENTRY_LABELS[type]} className="gap-1">
            <Text variant="label">{`${ENTRY_LABELS[type]} (${entries.length})`}</Text>
            {type === "glucose" && pet.glucoseLimits && (
              <Text variant="caption">Their vet’s limits: {describeLimits(pet.glucoseLimits)}</Text>
            )}
            {[...new Set(entries.map(({ date }) => date))].reverse().map((date) => (
              <View key={date} className="flex-row flex-wrap">
                <Text variant="caption" className="w-24">
                  {formatDay(date, today)}
                </Text>
                <View className="shrink grow basis-40">
                  {entries.map((entry) => entry.date === date && <Line key={entry.id} entry={entry} brief={brief} />)}
                </View>
              </View>
            ))}
          </View>
        );
      })}
    </Card>
  );
}
