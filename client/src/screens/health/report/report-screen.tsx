import { YEAR_DAYS, type Pet } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { currentNow } from "@/reminders/use-now";
import { PetGate } from "@/screens/pets/profile/pet-gate";
import { useClinics, useWeightUnit } from "@/store";
import { Button, Card, ErrorState, Screen, SegmentedControl, Text, type ButtonProps } from "@/ui";
import { StillFetching } from "@/screens/pets/shared/still-fetching";
import { handOverReport, type ReportForm } from "./hand-over";

const RANGES = [30, 90, YEAR_DAYS].map((days) => ({
  value: days,
  label: days === YEAR_DAYS ? "1 year" : `${days} days`,
}));

const FORMS: (Omit<ButtonProps, "onPress"> & { form: ReportForm })[] =
  Platform.OS === "web"
    ? [
        { form: "print", label: "Print, or save as PDF", icon: "print-outline" },
        { form: "csv", label: "Download a spreadsheet (CSV)", variant: "ghost" },
      ]
    : [
        { form: "pdf", label: "Share as PDF", icon: "share-outline" },
        { form: "print", label: "Print", icon: "print-outline", variant: "outline" },
        { form: "csv", label: "Share a spreadsheet (CSV)", variant: "ghost" },
      ];

function PetReport({ pet }: { pet: Pet }): ReactElement {
  const [dayCount, setDayCount] = useState(90);
  const weightUnit = useWeightUnit();
  const clinics = useClinics();
  const making = useMutation({
    mutationFn: (form: ReportForm) => handOverReport(form, { pet, dayCount, weightUnit, clinics, now: currentNow() }),
  });
  return (
    <Screen title="Report" subtitle={pet.name} back={`/pets/${pet.id}`}>
      <Card>
        <Text variant="label">First page: for a sitter</Text>
        <Text tone="secondary">Conditions, current medicines, the care plan and whom to call.</Text>
        <Text variant="label">The rest: for your own vet</Text>
        <Text tone="secondary">Charts, changes of medicine, missed doses, symptoms and your notes.</Text>
      </Card>
      <SegmentedControl label="How far back" options={RANGES} value={dayCount} onChange={setDayCount} />
      <StillFetching />
      {making.isError && <ErrorState message="The report could not be made. Try again." />}
      {FORMS.map(({ form, ...button }) => (
        <Button
          key={form}
          {...button}
          busy={making.isPending && making.variables === form}
          disabled={making.isPending && making.variables !== form}
          onPress={() => making.mutate(form)}
        />
      ))}
      <Text variant="caption">It is made on this device, and needs no connection.</Text>
    </Screen>
  );
}

export function ReportScreen(): ReactElement {
  return <PetGate>{(pet) => <PetReport pet={pet} />}</PetGate>;
}
