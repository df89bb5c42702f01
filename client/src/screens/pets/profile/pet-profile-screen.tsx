import { describePet, formatWeight, type Pet } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RefusedChanges } from "@/screens/sync/refused-changes";
import { useToday, useWeightUnit } from "@/store";
import { Button, Card, formatDate, ListRow, Screen, Text } from "@/ui";
import { EntriesCard } from "@/screens/health/entries/entries-card";
import { PetPicture } from "../shared/pet-picture";
import { OwnerBadge } from "@/screens/account/carers/owner-badge";
import { ActionTiles } from "./action-tiles";
import { Fact } from "./fact";
import { LatestLogCard } from "./latest-log-card";
import { NextReminderCard } from "./next-reminder-card";
import { PetGate } from "./pet-gate";
import { RecentStats } from "./recent-stats";
import { WarningList } from "./warning-list";

function CarePlan({ pet }: { pet: Pet }): ReactElement {
  return (
    <Card eyebrow="Care plan">
      <Text selectable tone={pet.carePlan ? "main" : "secondary"}>
        {pet.carePlan || "No care plan yet. Choose Edit to write one."}
      </Text>
    </Card>
  );
}

function DailyCare({ pet }: { pet: Pet }): ReactElement {
  const today = useToday();
  return (
    <>
      <ActionTiles petId={pet.id} />
      <WarningList petId={pet.id} />
      <CarePlan pet={pet} />
      <EntriesCard pet={pet} />
      <NextReminderCard petId={pet.id} />
      <LatestLogCard petId={pet.id} today={today} />
      <RecentStats pet={pet} today={today} />
    </>
  );
}

function InMemory({ pet, diedOn }: { pet: Pet; diedOn: string }): ReactElement {
  return (
    <Card>
      <View className="items-center gap-2 py-2">
        <PetPicture pet={pet} size={120} />
        <Text variant="title" heading={2} className="text-center">
          In memory of {pet.name}
        </Text>
        <Text tone="secondary" className="text-center">
          {pet.name} died on {formatDate(diedOn)}. The reminders have stopped, and the record is kept for you.
        </Text>
      </View>
    </Card>
  );
}

function RecordRows({ pet }: { pet: Pet }): ReactElement {
  const open = (page: "timeline" | "trends" | "report" | "history") => () => router.push(`/pets/${pet.id}/${page}`);
  return (
    <Card flush eyebrow="Health record">
      <ListRow icon="list-outline" label="Timeline" hint="Every log, entry, dose and call" onPress={open("timeline")} />
      {pet.diedOn !== null && <ListRow icon="trending-up" label="Trends" onPress={open("trends")} />}
      <ListRow icon="print-outline" label="Report" hint="For your own vet, or a sitter" onPress={open("report")} />
      <ListRow
        icon="time-outline"
        label="Consult history"
        hint="Past calls and vets' notes"
        onPress={open("history")}
      />
    </Card>
  );
}

function Profile({ pet }: { pet: Pet }): ReactElement {
  const today = useToday();
  const unit = useWeightUnit();
  return (
    <Screen
      title={pet.name}
      subtitle={describePet(pet, today)}
      back="/pets"
      action={
        <Button label="Edit" icon="pencil" variant="outline" onPress={() => router.push(`/pets/${pet.id}/edit`)} />
      }
    >
      <OwnerBadge petId={pet.id} />
      <RefusedChanges />
      {pet.diedOn === null ? <DailyCare pet={pet} /> : <InMemory pet={pet} diedOn={pet.diedOn} />}
      <RecordRows pet={pet} />
      <Card eyebrow="Details">
        <Fact label="Breed" value={pet.breed} />
        <Fact label="Born" value={pet.birthDate && formatDate(pet.birthDate)} />
        <Fact label="Usual weight" value={pet.weightKg === null ? null : formatWeight(pet.weightKg, unit)} />
        <Fact label="Known conditions" value={pet.conditions || "None noted"} />
      </Card>
    </Screen>
  );
}

export function PetProfileScreen(): ReactElement {
  return <PetGate>{(pet) => <Profile pet={pet} />}</PetGate>;
}
