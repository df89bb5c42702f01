import type { WeightUnit } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { currentStore, useWeightUnit } from "@/store";
import { Card, SegmentedControl } from "@/ui";

const UNITS = [
  { value: "kg", label: "kg", accessibilityLabel: "kg, kilograms" },
  { value: "lb", label: "lb", accessibilityLabel: "lb, pounds" },
] as const;

export function UnitsCard(): ReactElement {
  const unit = useWeightUnit();
  const save = useMutation({ mutationFn: (weightUnit: WeightUnit) => currentStore().save("profiles", { weightUnit }) });
  return (
    <Card eyebrow="Units">
      <SegmentedControl
        label="Weight"
        value={unit}
        options={UNITS}
        onChange={(next) => save.mutate(next)}
        error={save.isError ? "That could not be saved. Try again." : undefined}
      />
    </Card>
  );
}
