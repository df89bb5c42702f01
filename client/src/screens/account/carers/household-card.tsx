import { listInWords } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { describeError } from "@/api";
import { ownerNameOf, usePets, type Sharing } from "@/store";
import { flushChanges } from "@/sync";
import { Button, Card, confirm, ErrorState, formatDate, Text } from "@/ui";
import { AlertChoiceField } from "./alert-choice";
import { endInvitation, useInvitationChange } from "./invitations";

/** Someone else's pets that the user cares for. */
export function HouseholdCard({ household }: { household: Sharing }): ReactElement | null {
  const pets = usePets().data?.filter(({ sharedBy }) => sharedBy === household.id) ?? [];
  const change = useInvitationChange();
  const owner = ownerNameOf(household);
  const invitation = household.details?.invitation;
  if (!invitation) return null;

  async function leave(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Stop caring for ${owner}'s pets?`,
      message: `They and their alerts leave your devices. What you recorded stays with ${owner}, who would have to invite you again.`,
      confirmLabel: "Leave",
      destructive: true,
    });
    // What is unsent could never be sent afterwards.
    if (isConfirmed) change.mutate(() => flushChanges().then(() => endInvitation(id)));
  }

  return (
    <Card eyebrow={`${owner}'s pets`}>
      {pets.length > 0 && <Text variant="label">{listInWords(pets.map(({ name }) => name))}</Text>}
      <Text tone="secondary">
        {invitation.until
          ? `Your last day is ${formatDate(invitation.until)}. Your alerts stop after it.`
          : `You care for them until you or ${owner} end it.`}
      </Text>
      <AlertChoiceField household={household} label={`Alerts for ${owner}'s pets`} />
      {change.error && <ErrorState message={describeError(change.error)} />}
      <Button
        label="Leave"
        accessibilityLabel={`Leave ${owner}'s household`}
        variant="ghost-danger"
        busy={change.isPending}
        onPress={() => leave(invitation.id)}
      />
    </Card>
  );
}
