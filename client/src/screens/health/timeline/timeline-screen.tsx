import { LAST_DATE, type Pet } from "@senior-pet-care/core";
import { useDeferredValue, useState, type ReactElement } from "react";
import { View } from "react-native";
import { PetGate } from "@/screens/pets/profile/pet-gate";
import { SyncLine } from "@/screens/sync/sync-line";
import { shownTimeZone, useWeightUnit } from "@/store";
import { Screen, SelectField, TextField } from "@/ui";
import { StillFetching } from "@/screens/pets/shared/still-fetching";
import { FILTERS, type Filter } from "./read-timeline";
import { TimelinePage } from "./timeline-page";

const FIRST_PAGE_SIZE = 14;
const FILTER_LABELS: Record<Filter, string> = {
  all: "Everything",
  notes: "Notes",
  logs: "Daily logs",
  entries: "Entries",
  doses: "Doses",
  calls: "Calls",
};
const FILTER_OPTIONS = FILTERS.map((value) => ({ value, label: FILTER_LABELS[value] }));

function Timeline({ pet }: { pet: Pet }): ReactElement {
  const weightUnit = useWeightUnit();
  const [filter, setFilter] = useState<Filter>("all");
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed);
  const query = { pet, weightUnit, filter, search, deviceZone: shownTimeZone(), to: LAST_DATE, size: FIRST_PAGE_SIZE };
  return (
    <Screen title="Timeline" subtitle={pet.name} back={`/pets/${pet.id}`}>
      <SyncLine />
      <View className="flex-row flex-wrap gap-3">
        <View className="shrink grow basis-32">
          <TextField
            label="Search"
            value={typed}
            onChange={setTyped}
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={100}
          />
        </View>
        <View className="shrink grow basis-32">
          <SelectField label="Show" value={filter} options={FILTER_OPTIONS} onChange={setFilter} />
        </View>
      </View>
      <StillFetching />
      <TimelinePage key={`${filter} ${search}`} query={query} isFirst />
    </Screen>
  );
}

export function TimelineScreen(): ReactElement {
  return <PetGate>{(pet) => <Timeline pet={pet} />}</PetGate>;
}
