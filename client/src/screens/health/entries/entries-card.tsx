import { describeEntry, ENTRY_LABELS, ENTRY_TYPES, readingFlag, type Pet } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useToday, useWeightUnit } from "@/store";
import { Button, Card, formatDay, formatTime, ListRow } from "@/ui";
import { entryHref, newEntryHref } from "./entry-routes";
import { useLatestEntries } from "./use-latest-entries";

/** A button for each type of entry that this pet has had in the past year, and the latest entry. */
export function EntriesCard({ pet }: { pet: Pet }): ReactElement {
  const latest = useLatestEntries(pet.id).data ?? [];
  const today = useToday();
  const unit = useWeightUnit();
  const last = latest.at(-1);
  if (!last) {
    return (
      <Card flush>
        <ListRow
          icon="add"
          label="Add an entry"
          hint="A reading, a symptom or a note"
          onPress={() => router.push(newEntryHref(pet.id))}
        />
      </Card>
    );
  }
  const when = `${formatDay(last.date, today)}, ${formatTime(last.time)}`;
  return (
    <Card flush eyebrow="Add an entry">
      <View className="flex-row flex-wrap gap-2 border-b border-line px-4 pb-4">
        {ENTRY_TYPES.filter((type) => latest.some((entry) => entry.type === type)).map((type) => (
          <Button
            key={type}
            label={ENTRY_LABELS[type]}
            accessibilityLabel={`Add ${ENTRY_LABELS[type]}`}
            variant="outline"
            onPress={() => router.push(newEntryHref(pet.id, type))}
          />
        ))}
        <Button
          label="Other"
          accessibilityLabel="Add other"
          variant="ghost"
          onPress={() => router.push(newEntryHref(pet.id))}
        />
      </View>
      <ListRow
        label={describeEntry(last, unit)}
        hint={[when, readingFlag(last, pet.glucoseLimits)].filter(Boolean).join(" · ")}
        onPress={() => router.push(entryHref(last))}
      />
    </Card>
  );
}
