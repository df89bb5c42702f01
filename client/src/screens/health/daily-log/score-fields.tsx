import { describeScore, METRIC_LABELS, SCORE_METRICS, SCORE_WORDS } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { FormSegmentedControl } from "@/ui";
import type { CheckedLog, LogValues } from "./log-form";

const SCORES = [1, 2, 3, 4, 5];

export function ScoreFields({ control }: { control: Control<LogValues, unknown, CheckedLog> }): ReactElement[] {
  const chosen = useWatch({ control, name: SCORE_METRICS });
  return SCORE_METRICS.map((metric, index) => {
    const [words, score] = [SCORE_WORDS[metric], chosen[index]];
    return (
      <FormSegmentedControl
        key={metric}
        control={control}
        name={metric}
        label={METRIC_LABELS[metric]}
        options={SCORES.map((value) => ({
          value,
          label: String(value),
          accessibilityLabel: describeScore(metric, value),
        }))}
        // There is always a line of words, so that choosing a score never moves the next row.
        hint={score ? words[score - 1] : `1 ${words[0]} · 5 ${words[4]}`}
      />
    );
  });
}
