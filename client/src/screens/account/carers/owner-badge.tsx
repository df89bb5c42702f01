import type { ReactElement } from "react";
import { usePetNames } from "@/store";
import { Badge } from "@/ui";

/** Says whose pet this is, unless it is the user's. */
export function OwnerBadge({ petId }: { petId: string }): ReactElement | null {
  const { ownerName } = usePetNames()(petId);
  return ownerName === null ? null : <Badge label={`${ownerName}'s pet`} tone="teal" icon="people-outline" />;
}
