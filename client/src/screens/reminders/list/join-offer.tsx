import { describeStep, joinEdits, possibleJoins, type Join } from "@senior-pet-care/core";
import { useMemo, type ReactElement } from "react";
import { useHousehold, useNow } from "@/reminders";
import { declinedJoinsPreference } from "@/reminders/preferences";
import { currentStore, usePreference } from "@/store";
import { Banner, Button, ErrorState, Text, useAttempt } from "@/ui";

function saveJoin(join: Join): Promise<void> {
  return currentStore().saveAll(async ({ save }) => {
    for (const { after, before } of joinEdits(join)) await save("reminders", after, before);
  });
}

/** Offers to make one course of reminders that have the same name, one medicine at a time. */
export function JoinOffer(): ReactElement | null {
  const now = useNow();
  const { data: household } = useHousehold();
  const [declined, setDeclined] = usePreference(declinedJoinsPreference);
  const { failure, attempt } = useAttempt();
  const joins = useMemo(() => possibleJoins(household?.reminders ?? [], now), [household, now]);
  const join = joins.find(({ kept }) => !declined.includes(kept.id));
  if (!join) return null;
  const { kept, course, absorbed } = join;
  const petName = household?.pets.find(({ id }) => id === kept.petId)?.name;
  return (
    <Banner
      tone="secondary"
      icon="git-merge-outline"
      title={`Are ${petName}'s ${absorbed.length + 1} ${kept.title} reminders one medicine?`}
      message="Joined, they are changed and paused together, and have one history. The same doses stay due:"
    >
      {course.regimen.map((step) => (
        <Text key={step.startDate} variant="label">
          {describeStep(step, { ...kept, ...course }, now)}
        </Text>
      ))}
      {failure && <ErrorState message={failure} />}
      <Button label="Join them" onPress={() => attempt(() => saveJoin(join))} />
      <Button
        label="Keep them apart"
        variant="outline"
        onPress={() => attempt(() => setDeclined([...declined, kept.id]))}
      />
    </Banner>
  );
}
