import { METRIC_LABELS, SCORE_METRICS, type ScoreMetric } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { FormSegmentedControl } from "@/ui";
import type { CheckedLog, LogValues } from "./log-form";

const ENDS: Record<ScoreMetric, [string, string]> = {
  appetite: ["Not eating", "Eating well"],
  mobility: ["Barely moving", "Moving freely"],
  mood: ["Withdrawn", "Bright"],
};

export function ScoreFields({ control }: { control: Control<LogValues, unknown, CheckedLog> }): ReactElement[] {
  return SCORE_METRICS.map((metric) => {
    const [worst, best] = ENDS[metric];
    const options = [
      { value: 1, label: "1", accessibilityLabel: `1, ${worst}` },
      ...[2, 3, 4].map((value) => ({ value, label: String(value) })),
      { value: 5, label: "5", accessibilityLabel: `5, ${best}` },
    ];
    return (
      <FormSegmentedControl
        key={metric}
        control={control}
        name={metric}
        label={METRIC_LABELS[metric]}
        options={options}
        ends={ENDS[metric]}
      />
    );
  });
}
