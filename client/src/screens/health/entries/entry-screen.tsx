import { ENTRY_LABELS, ENTRY_TYPES, type DoseRef, type EntryType, type Pet } from "@senior-pet-care/core";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { PetGate } from "@/screens/pets/profile/pet-gate";
import { useStoreQuery, useWeightUnit } from "@/store";
import { Card, EmptyState, ErrorState, ListRow, LoadingState, Screen } from "@/ui";
import { EntryEditor } from "./entry-editor";
import { ENTRY_ICONS } from "./entry-routes";
import { useLatestEntries } from "./use-latest-entries";

function Unread({ pet, query }: { pet: Pet; query: { isError: boolean; refetch(): unknown } }): ReactElement {
  return (
    <Screen title="Entry" back={`/pets/${pet.id}`}>
      {query.isError ? (
        <ErrorState message="The entries could not be read from this device." onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function TypeChooser({ pet }: { pet: Pet }): ReactElement {
  return (
    <Screen title="Add an entry" subtitle={pet.name} back={`/pets/${pet.id}`}>
      <Card flush>
        {ENTRY_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={ENTRY_ICONS[type]}
            label={ENTRY_LABELS[type]}
            onPress={() => router.setParams({ type })}
          />
        ))}
      </Card>
    </Screen>
  );
}

function NewEntry({ pet, type, askedBy }: { pet: Pet; type: EntryType; askedBy: DoseRef | null }): ReactElement {
  const weightUnit = useWeightUnit();
  const latest = useLatestEntries(pet.id);
  if (!latest.data) return <Unread pet={pet} query={latest} />;
  const glucoseUnit = latest.data.find((entry) => entry.type === "glucose")?.unit ?? null;
  return <EntryEditor pet={pet} opensOn={{ petId: pet.id, type, entry: null, weightUnit, glucoseUnit, askedBy }} />;
}

function SavedEntry({ pet, date, entryId }: { pet: Pet; date: string; entryId: string }): ReactElement {
  const weightUnit = useWeightUnit();
  const range = { petId: pet.id, from: date, to: date };
  const ofDay = useStoreQuery(["entries"], ["entries", range], (store) => store.days("entries", range));
  // Once it is open, the form keeps what was typed even if another device deletes the entry.
  const found = ofDay.data?.find(({ id }) => id === entryId);
  const [entry, setEntry] = useState(found);
  if (found && !entry) setEntry(found);

  if (entry)
    return (
      <EntryEditor
        pet={pet}
        opensOn={{ petId: pet.id, type: entry.type, entry, weightUnit, glucoseUnit: null, askedBy: null }}
      />
    );
  if (!ofDay.data) return <Unread pet={pet} query={ofDay} />;
  return (
    <Screen title="Entry" back={`/pets/${pet.id}`}>
      <EmptyState
        icon="document-text-outline"
        title="This entry is not here"
        message="It may have been moved or deleted."
      />
    </Screen>
  );
}

export function EntryScreen(): ReactElement {
  const params = useLocalSearchParams<Partial<Record<"type" | "date" | "entryId" | "reminderId" | "slot", string>>>();
  const { date, entryId, reminderId, slot } = params;
  const askedBy = date && reminderId && slot ? { date, reminderId, slot } : null;
  const type = ENTRY_TYPES.find((each) => each === params.type);
  return (
    <PetGate>
      {(pet) => {
        if (date && entryId) return <SavedEntry key={entryId} pet={pet} date={date} entryId={entryId} />;
        return type ? <NewEntry key={type} pet={pet} type={type} askedBy={askedBy} /> : <TypeChooser pet={pet} />;
      }}
    </PetGate>
  );
}
