import { doseLabel, HOUR_MS, type Dose } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { recordDose, useNow } from "@/reminders";
import { doseWords } from "@/screens/today/dose-words";
import { CheckboxRow, confirm, ErrorState, useAttempt } from "@/ui";

export function DoseCheckbox({ dose }: { dose: Dose }): ReactElement {
  const now = useNow();
  const { failure, attempt } = useAttempt();
  const { record, reminder } = dose;
  const label = record?.label ?? (reminder ? doseLabel(reminder) : "");

  async function tick(): Promise<void> {
    // Ticking the whole list in the morning would silence the evening's alert.
    if (dose.at.getTime() - now.nowMs > HOUR_MS) {
      const message = `${label} is not due yet. Once it is ticked, you will not be reminded of it.`;
      if (!(await confirm({ title: "Given already?", message, confirmLabel: "Yes, it was given" }))) return;
    }
    await recordDose(dose, "given");
  }

  return (
    <>
      <CheckboxRow
        label={label}
        hint={doseWords(dose, now).status.label}
        value={record?.status === "given"}
        onChange={(isGiven) => attempt(isGiven ? tick : () => recordDose(dose, "unrecorded"))}
      />
      {failure && <ErrorState message={failure} />}
    </>
  );
}
