import { isGiven, type Dose } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useNow } from "@/reminders";
import { useNameOf } from "@/reminders/people";
import { undoRecord } from "@/reminders/undone-doses";
import { describeRecord, doseWords } from "@/screens/reminders/today/dose-words";
import { GivenTwiceBanner } from "@/screens/reminders/today/given-twice-banner";
import { useDoseActions } from "@/screens/reminders/today/use-dose-actions";
import { CheckboxRow } from "@/ui";

export function DoseCheckbox({ dose }: { dose: Dose }): ReactElement {
  const now = useNow();
  const nameOf = useNameOf();
  const { give, run, feedback } = useDoseActions();
  const { time, state, status } = doseWords(dose, now);
  const given = dose.records.findLast(isGiven);
  return (
    <>
      <CheckboxRow
        label={[dose.title, dose.amount, time].filter(Boolean).join(" · ")}
        hint={dose.records.map((record) => describeRecord(dose, record, now, nameOf)).join(". ") || status.label}
        value={given !== undefined}
        onChange={() => (given ? run(() => undoRecord(dose, given)) : give(dose))}
      />
      {state === "twice" && <GivenTwiceBanner dose={dose} />}
      {feedback}
    </>
  );
}
