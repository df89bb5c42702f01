import { GLUCOSE_UNITS, MOST_SLEEPING_BREATHS, readingFlag, type Pet } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { Banner, FormSegmentedControl, FormTextField } from "@/ui";
import { BreathCounter } from "./breath-counter";
import { readingInput, type CheckedEntry, type EntryBasis, type EntryValues } from "./entry-form";
import { UNIT_OPTIONS } from "./glucose-limits";

interface ReadingFieldsProps {
  form: UseFormReturn<EntryValues, unknown, CheckedEntry>;
  basis: EntryBasis;
  pet: Pet;
}

/** What an entry of this type has beside its time and its note. */
export function ReadingFields({ form: { control, setValue }, basis, pet }: ReadingFieldsProps): ReactElement | null {
  const { type, entry, weightUnit } = basis;
  const [typed, typedUnit] = useWatch({ control, name: ["value", "unit"] });
  const unit = GLUCOSE_UNITS.find((each) => each === typedUnit) ?? null;
  const flag = readingFlag({ type, value: readingInput.safeParse(typed).data ?? null, unit }, pet.glucoseLimits);
  const valueField = (label: string, hint?: string): ReactElement => (
    <FormTextField
      control={control}
      name="value"
      label={label}
      hint={hint}
      inputMode="decimal"
      autoFocus={!entry && type !== "breaths"}
    />
  );

  switch (type) {
    case "weight":
      return valueField(`Weight in ${weightUnit}`);
    case "glucose":
      return (
        <>
          {valueField("Glucose")}
          <FormSegmentedControl control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
          {flag && (
            <Banner tone="warning" title={flag} message="Follow the plan that your vet gave you, or call them." />
          )}
        </>
      );
    case "breaths":
      return (
        <>
          {!entry && (
            <BreathCounter
              onCounted={(count) => setValue("value", String(count), { shouldDirty: true, shouldValidate: true })}
            />
          )}
          {valueField("Breaths a minute", `Count while ${pet.name} sleeps. One breath is in and out.`)}
          {flag && !entry && (
            <Banner
              tone="warning"
              title={`That is over ${MOST_SLEEPING_BREATHS}`}
              message="Save it, and count again in a while. If breathing is hard work, go to a clinic now."
            />
          )}
        </>
      );
    case "seizure":
      return entry ? null : (
        <Banner tone="warning" message="A seizure needs a clinic now, unless your vet has given you another plan." />
      );
    default:
      return null;
  }
}
