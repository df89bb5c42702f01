import type { ReactElement } from "react";
import { Card, Text } from "@/ui";

export function ReasonCard({ reason }: { reason: string | null }): ReactElement | null {
  if (!reason) return null;
  return (
    <Card eyebrow="Reason for the call">
      <Text>{reason}</Text>
    </Card>
  );
}
