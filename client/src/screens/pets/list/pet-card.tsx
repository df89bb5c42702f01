import { describePet, describeWarning, type CalendarDate, type Pet, type TrendWarning } from "@senior-pet-care/core";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useWeightUnit } from "@/store";
import { Badge, Card, Icon, Text } from "@/ui";
import { OwnerBadge } from "@/screens/account/carers/owner-badge";
import { PetPicture } from "../shared/pet-picture";

interface PetCardProps {
  pet: Pet;
  today: CalendarDate;
  isLogged: boolean;
  warnings: TrendWarning[] | undefined;
}

function Status({ pet, isLogged }: Pick<PetCardProps, "pet" | "isLogged">): ReactElement {
  if (pet.diedOn !== null) return <Badge label="In memory" icon="heart-outline" />;
  if (isLogged) return <Badge label="Log done" tone="success" icon="checkmark" />;
  return <Badge label="Log missing" tone="warning" icon="ellipse-outline" />;
}

export const PetCard = memo(function PetCard({ pet, today, isLogged, warnings = [] }: PetCardProps): ReactElement {
  const unit = useWeightUnit();
  const titles = warnings.map((warning) => describeWarning(warning, unit).title);
  return (
    <Card onPress={() => router.push(`/pets/${pet.id}`)}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-3">
          <PetPicture pet={pet} size={56} />
          <View className="shrink grow basis-32 gap-1">
            <Text variant="title">{pet.name}</Text>
            <Text tone="secondary">{describePet(pet, today)}</Text>
            <OwnerBadge petId={pet.id} />
            <Status pet={pet} isLogged={isLogged} />
          </View>
        </View>
        <Icon name="chevron-forward" tone="muted" />
      </View>
      {titles.map((title) => (
        <View key={title} className="flex-row items-center gap-2">
          <Icon name="warning-outline" tone="warning" />
          <Text tone="warning" className="shrink">
            {title}
          </Text>
        </View>
      ))}
    </Card>
  );
});
