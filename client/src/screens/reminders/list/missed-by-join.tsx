import { changeMissedByJoin, describeInstant, describeStep, type Reminder } from "@senior-pet-care/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useHousehold, useNow } from "@/reminders";
import { byWhom, useNameOf } from "@/reminders/people";
import { seenClashesPreference } from "@/reminders/preferences";
import { usePreference } from "@/store";
import { Banner, Button, ErrorState, useAttempt } from "@/ui";

function MissedChangeBanner({ absorbed, courseId }: { absorbed: Reminder; courseId: string }): ReactElement | null {
  const now = useNow();
  const nameOf = useNameOf();
  const [seen, setSeen] = usePreference(seenClashesPreference);
  const { failure, attempt } = useAttempt();
  const missed = changeMissedByJoin(absorbed);
  if (!missed || seen[absorbed.id] === missed.at) return null;
  const { at, by, wanted } = missed;
  const deed = wanted.deleted ? "deleted" : wanted.enabled ? "changed" : "paused";
  const steps = wanted.regimen.map((step) => describeStep(step, { ...absorbed, ...wanted }, now)).join("; ");
  return (
    <Banner
      tone="warning"
      icon="git-compare-outline"
      title={`A change to ${absorbed.title} is not in use`}
      message={`One of its reminders was ${deed}${byWhom(nameOf(by, absorbed.petId))} ${describeInstant(Date.parse(at), now)}, while another device joined them. It then read: ${steps}.`}
    >
      {failure && <ErrorState message={failure} />}
      <Button label="Check the medicine" onPress={() => router.push(`/reminders/${courseId}/edit`)} />
      <Button
        label="I have checked it"
        variant="outline"
        onPress={() => attempt(() => setSeen({ ...seen, [absorbed.id]: at }))}
      />
    </Banner>
  );
}

/** Tells of changes that were made to a course's reminders on a device that had not heard of their being joined. */
export function MissedByJoin({ courseId }: { courseId: string }): ReactElement[] {
  const reminders = useHousehold().data?.reminders ?? [];
  return reminders
    .filter(({ joinedTo }) => joinedTo?.reminderId === courseId)
    .map((absorbed) => <MissedChangeBanner key={absorbed.id} absorbed={absorbed} courseId={courseId} />);
}
