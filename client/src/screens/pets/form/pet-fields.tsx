import { SPECIES, SPECIES_LABELS } from "@senior-pet-care/core";
import type { ReactElement, ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { Card, FormDateField, FormSegmentedControl, FormSelectField, FormTextField } from "@/ui";
import type { PetDetails, PetFormBasis, PetFormValues } from "./pet-form-schema";

const SPECIES_OPTIONS = SPECIES.map((value) => ({ value, label: SPECIES_LABELS[value] }));
const AGE_OPTIONS = [
  { value: "birthDate", label: "Birth date" },
  { value: "years", label: "Estimate" },
];

interface PetFieldsProps {
  control: Control<PetFormValues, unknown, PetDetails>;
  basis: PetFormBasis;
  photo: ReactNode;
}

export function PetFields({ control, basis, photo }: PetFieldsProps): ReactElement {
  const given = useWatch({ control, name: "age.given" });
  return (
    <>
      <Card eyebrow="About">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormSelectField control={control} name="species" label="Species" options={SPECIES_OPTIONS} />
        <FormTextField control={control} name="breed" label="Breed (optional)" autoCapitalize="words" />
        <FormSegmentedControl control={control} name="age.given" label="Age" options={AGE_OPTIONS} />
        {given === "birthDate" ? (
          <FormDateField control={control} name="age.birthDate" label="Born on" max={basis.today} />
        ) : (
          <FormTextField
            control={control}
            name="age.years"
            label="Estimated age in years"
            hint="A rough figure is fine. It grows with time."
            inputMode="decimal"
          />
        )}
        {photo}
      </Card>
      <Card eyebrow="Health">
        <FormTextField
          control={control}
          name="weightKg"
          label={`Weight in ${basis.unit} (optional)`}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="conditions"
          label="Known conditions (optional)"
          hint="A vet sees these during a call."
          multiline
        />
        <FormTextField
          control={control}
          name="carePlan"
          label="Care plan (optional)"
          hint="Diet, exercise and what to watch for."
          multiline
        />
      </Card>
    </>
  );
}
