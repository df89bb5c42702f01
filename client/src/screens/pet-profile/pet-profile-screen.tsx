import { describePet, formatWeight, type Pet } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { RefusedChanges } from "@/screens/sync-status/refused-changes";
import { useToday, useWeightUnit } from "@/store";
import { Button, Card, formatDate, ListRow, Screen, Text } from "@/ui";
import { ActionTiles } from "./action-tiles";
import { Fact } from "./fact";
import { LatestLogCard } from "./latest-log-card";
import { NextReminderCard } from "./next-reminder-card";
import { PetGate } from "./pet-gate";
import { RecentStats } from "./recent-stats";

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
      <RefusedChanges />
      <ActionTiles petId={pet.id} />
      <NextReminderCard petId={pet.id} />
      <LatestLogCard petId={pet.id} today={today} />
      <RecentStats petId={pet.id} today={today} />
      <Card eyebrow="Details">
        <Fact label="Breed" value={pet.breed} />
        <Fact label="Born" value={pet.birthDate && formatDate(pet.birthDate)} />
        <Fact label="Usual weight" value={pet.weightKg === null ? null : formatWeight(pet.weightKg, unit)} />
        <Fact label="Known conditions" value={pet.conditions || "None noted"} />
      </Card>
      <Card eyebrow="Care plan">
        <Text selectable tone={pet.carePlan ? "main" : "secondary"}>
          {pet.carePlan || "No care plan yet. Choose Edit to write one."}
        </Text>
      </Card>
      <Card flush>
        <ListRow
          icon="time-outline"
          label="Consult history"
          hint="Past calls and vets' notes"
          onPress={() => router.push(`/pets/${pet.id}/history`)}
        />
      </Card>
    </Screen>
  );
}

export function PetProfileScreen(): ReactElement {
  return <PetGate>{(pet) => <Profile pet={pet} />}</PetGate>;
}
