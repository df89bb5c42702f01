import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { describeError } from "@/api";
import { currentStore, usePets, useWeightUnit, type RefusedChange } from "@/store";
import { Banner, Button, confirm, ErrorState, Text } from "@/ui";
import { describeRow } from "./describe-row";
import { useRefusedChanges } from "./use-refused-changes";

const SHOWN_AT_ONCE = 10;

async function discard(change: RefusedChange, title: string): Promise<void> {
  const isConfirmed = await confirm({
    title: "Discard this change?",
    message: `${title} will go back to what was last synced. ${
      change.kind === "pets"
        ? "A pet that never synced is removed, with its logs and reminders."
        : "If it never synced, it is removed."
    }`,
    confirmLabel: "Discard",
    destructive: true,
  });
  if (isConfirmed) await currentStore().discardRefused(change);
}

function Review({ changes }: { changes: RefusedChange[] }): ReactElement {
  const pets = usePets().data ?? [];
  const unit = useWeightUnit();
  const action = useMutation({ mutationFn: (work: () => Promise<void>) => work() });
  return (
    <>
      {changes.slice(0, SHOWN_AT_ONCE).map((change) => {
        const petName = pets.find(({ id }) => id === change.petId)?.name ?? "Your pet";
        const { title, lines } = describeRow(change, petName, unit);
        return (
          <View key={`${change.kind} ${change.key}`} className="gap-2 rounded-lg border border-line bg-card p-3">
            <Text variant="label">{title}</Text>
            <Text selectable>{lines.join("\n")}</Text>
            <Text tone="warning">{change.message}</Text>
            <Button
              label="Discard"
              variant="ghost-danger"
              onPress={() => action.mutate(() => discard(change, title))}
            />
          </View>
        );
      })}
      {changes.length > SHOWN_AT_ONCE && <Text variant="caption">And {changes.length - SHOWN_AT_ONCE} more.</Text>}
      {action.error && <ErrorState message={describeError(action.error)} />}
      <Button
        label="Try again"
        icon="refresh"
        variant="outline"
        onPress={() => action.mutate(() => currentStore().retryRefused())}
      />
    </>
  );
}

/** Changes that the server turned down. They stay on the device until they are edited, accepted or discarded. */
export function RefusedChanges(): ReactElement | null {
  const changes = useRefusedChanges();
  const [isReviewing, setIsReviewing] = useState(false);
  if (changes.length === 0) return null;
  return (
    <Banner
      tone="danger"
      title={changes.length === 1 ? "1 change was not accepted" : `${changes.length} changes were not accepted`}
      message="Kept on this device only: a vet and your other devices will not see this."
      action={isReviewing ? undefined : { label: "Review", onPress: () => setIsReviewing(true) }}
    >
      {isReviewing && <Review changes={changes} />}
    </Banner>
  );
}
