import { zodResolver } from "@hookform/resolvers/zod";
import { describeLimits, GLUCOSE_UNITS, type GlucoseLimits, type Pet } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { currentStore } from "@/store";
import { Button, Card, Dialog, ErrorState, FormSegmentedControl, FormTextField, ListRow, Text, useAttempt } from "@/ui";
import { glucoseUnitInput, readingInput } from "./entry-form";

export const UNIT_OPTIONS = GLUCOSE_UNITS.map((unit) => ({ value: unit, label: unit }));

const limitsForm = z
  .object({ unit: glucoseUnitInput, low: readingInput, high: readingInput })
  .refine(({ low, high }) => (low ?? 0) < (high ?? Infinity), {
    path: ["high"],
    message: "Enter a number above the low limit",
  });

function LimitsDialog({ pet, unit, onClose }: { pet: Pet; unit: string; onClose: () => void }): ReactElement {
  const [saved] = useState(pet.glucoseLimits);
  const { failure, attempt } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(limitsForm),
    defaultValues: { unit: saved?.unit ?? unit, low: String(saved?.low ?? ""), high: String(saved?.high ?? "") },
  });
  async function save(limits: GlucoseLimits): Promise<void> {
    const glucoseLimits = (limits.low ?? limits.high) ? limits : null;
    await currentStore().save("pets", { id: pet.id, glucoseLimits }, { glucoseLimits: saved });
    onClose();
  }
  return (
    <Dialog visible title="Your vet's limits" onClose={onClose}>
      <Text tone="secondary">Enter only what {pet.name}’s own vet has told you. Leave both empty for no limits.</Text>
      <FormSegmentedControl control={control} name="unit" label="Unit of the limits" options={UNIT_OPTIONS} />
      <FormTextField control={control} name="low" label="Low limit" inputMode="decimal" />
      <FormTextField control={control} name="high" label="High limit" inputMode="decimal" />
      {failure && <ErrorState message={failure} />}
      <Button label="Save limits" onPress={handleSubmit((limits) => attempt(() => save(limits)))} />
    </Dialog>
  );
}

export function GlucoseLimitsRow({ pet, unit }: { pet: Pet; unit: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card flush>
      <ListRow
        label="Your vet's limits"
        hint={pet.glucoseLimits ? describeLimits(pet.glucoseLimits) : "None. The app sets no limits of its own."}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LimitsDialog pet={pet} unit={unit} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
