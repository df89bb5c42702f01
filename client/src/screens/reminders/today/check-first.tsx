import { SECOND_MS, type Dose } from "@senior-pet-care/core";
import { useEffect, useState, type ReactElement } from "react";
import { useUser } from "@/account";
import { useNow } from "@/reminders";
import { useNameOf } from "@/reminders/people";
import { householdOf, isShared, usePets, useSharing } from "@/store";
import { syncOnce } from "@/sync";
import { Banner } from "@/ui";
import { describeRecord } from "./dose-words";

const CHECK_MS = 2 * SECOND_MS;

/** Asks whether someone else has recorded what an alert was for. Without `dose`, the alert listed several. */
export function CheckFirst({ dose }: { dose?: Dose }): ReactElement | null {
  const [hasChecked, setHasChecked] = useState<boolean | null>(null);
  const [now, nameOf, sharing, user] = [useNow(), useNameOf(), useSharing(), useUser()];
  const pets = usePets().data?.filter(({ id }) => !dose || id === dose.petId) ?? [];
  useEffect(() => void syncOnce(CHECK_MS).then(setHasChecked), []);

  if (!pets.flatMap((pet) => householdOf(pet, sharing) ?? []).some(isShared)) return null;
  if (dose?.records.length) {
    const byOthers = dose.records.filter(({ createdBy }) => createdBy !== user?.id);
    if (byOthers.length === 0) return null;
    const records = byOthers.map((record) => describeRecord(dose, record, now, nameOf));
    return <Banner tone="warning" title="Already recorded" message={records.join("\n")} />;
  }
  if (hasChecked === null) return <Banner tone="secondary" icon="sync" title="Checking for others' records…" />;
  if (!hasChecked) {
    return <Banner tone="danger" title="Could not check" message="Someone else may have given it. Ask them first." />;
  }
  const found = dose ? "Nobody has sent a record of this dose" : "All that others have sent is below";
  return <Banner title="Checked" message={`${found}. A phone that is offline may still hold one.`} />;
}
