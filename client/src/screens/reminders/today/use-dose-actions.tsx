import { isLateRecord, type Dose } from "@senior-pet-care/core";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useNameOf } from "@/reminders/people";
import { ErrorState, useAttempt } from "@/ui";
import { askedEntryHref } from "@/screens/health/entries/entry-routes";
import { WhenGivenDialog } from "./dose-dialogs";
import { giveDose } from "./record-dose";

export interface DoseActions {
  /** Records a dose as given: at once if its time is about now, and otherwise after a question. A reading opens its form. */
  give(dose: Dose): void;
  /** Runs any other change to a dose. A second one is ignored while the first is under way. */
  run(work: () => Promise<unknown>): void;
  /** The question and any failure. Render it beside the control. */
  feedback: ReactNode;
}

export function useDoseActions(): DoseActions {
  const nameOf = useNameOf();
  const { failure, attempt } = useAttempt();
  const [isBusy, setIsBusy] = useState(false);
  const [lateDose, setLateDose] = useState<Dose | null>(null);

  function run(work: () => Promise<unknown>): void {
    if (isBusy) return;
    setIsBusy(true);
    void attempt(work).finally(() => setIsBusy(false));
  }
  function giveAt(dose: Dose, atMs: number | null): void {
    setLateDose(null);
    run(() => giveDose(dose, atMs, nameOf));
  }

  function give(dose: Dose): void {
    if (dose.reminder?.type === "reading") router.push(askedEntryHref(dose));
    else if (isLateRecord(dose, Date.now())) setLateDose(dose);
    else giveAt(dose, Date.now());
  }

  return {
    run,
    give,
    feedback: (
      <>
        {failure && <ErrorState message={failure} />}
        {lateDose && (
          <WhenGivenDialog
            dose={lateDose}
            onAnswer={(atMs) => giveAt(lateDose, atMs)}
            onClose={() => setLateDose(null)}
          />
        )}
      </>
    ),
  };
}
