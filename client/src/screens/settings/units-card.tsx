import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { usePreference, weightUnitPreference } from "@/store";
import { Card, SegmentedControl } from "@/ui";

const UNITS = [
  { value: "kg", label: "kg", accessibilityLabel: "kg, kilograms" },
  { value: "lb", label: "lb", accessibilityLabel: "lb, pounds" },
] as const;

export function UnitsCard(): ReactElement {
  const [unit, setUnit] = usePreference(weightUnitPreference);
  const save = useMutation({ mutationFn: setUnit });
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
