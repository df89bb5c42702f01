import type { Consultation } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { Card, Text } from "@/ui";
import { UrgentSignList } from "../shared/urgent-sign-list";

export function ReasonCard({
  consultation: { reason, urgentSigns },
}: {
  consultation: Consultation;
}): ReactElement | null {
  if (!reason && urgentSigns.length === 0) return null;
  return (
    <Card eyebrow="Reason for the call">
      <UrgentSignList signs={urgentSigns} />
      {Boolean(reason) && <Text>{reason}</Text>}
    </Card>
  );
}
