import { describeWarning } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWeightUnit } from "@/store";
import { Card, ErrorState, ListRow } from "@/ui";
import { useWarnings } from "../shared/health-hooks";

/** The headlines alone. Trends has the figures behind them. */
export function WarningList({ petId }: { petId: string }): ReactElement | null {
  const query = useWarnings();
  const unit = useWeightUnit();
  const titles = query.data?.[petId]?.map((warning) => describeWarning(warning, unit).title) ?? [];
  if (query.isError) return <ErrorState message="Warnings could not be checked." onRetry={query.refetch} />;
  if (titles.length === 0) return null;
  return (
    <Card flush eyebrow="Worth discussing with a vet" className="border-warning/30">
      {titles.map((title) => (
        <ListRow
          key={title}
          icon="warning-outline"
          tone="warning"
          label={title}
          onPress={() => router.push(`/pets/${petId}/trends`)}
        />
      ))}
    </Card>
  );
}
