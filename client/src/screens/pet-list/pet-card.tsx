import { describePet, type CalendarDate, type Pet } from "@senior-pet-care/core";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Badge, Card, Icon, Text } from "@/ui";
import { SpeciesDisc } from "../pet-shared/species-disc";

interface PetCardProps {
  pet: Pet;
  today: CalendarDate;
  isLogged: boolean;
}

export const PetCard = memo(function PetCard({ pet, today, isLogged }: PetCardProps): ReactElement {
  return (
    <Card onPress={() => router.push(`/pets/${pet.id}`)}>
      <View className="flex-row items-center gap-3">
        <SpeciesDisc species={pet.species} size={56} />
        <View className="flex-1 gap-1">
          <Text variant="title">{pet.name}</Text>
          <Text tone="secondary">{describePet(pet, today)}</Text>
          {isLogged ? (
            <Badge label="Log done" tone="success" icon="checkmark" />
          ) : (
            <Badge label="Log missing" tone="warning" icon="ellipse-outline" />
          )}
        </View>
        <Icon name="chevron-forward" tone="muted" />
      </View>
    </Card>
  );
});
