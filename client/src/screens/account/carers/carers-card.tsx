import type { Invitation } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { describeError } from "@/api";
import { Badge, Button, Card, confirm, ErrorState, formatDate, LoadingState, Text } from "@/ui";
import { endInvitation, useCarers, useInvitationChange } from "./invitations";
import { InviteForm } from "./invite-form";

function CarerRow({ carer }: { carer: Invitation }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const change = useInvitationChange();
  const name = carer.carerName ?? carer.email;
  const hasAccepted = carer.status === "accepted";
  const verb = hasAccepted ? "Remove" : "Withdraw";

  async function remove(): Promise<void> {
    const question = {
      title: `Remove ${name}?`,
      message:
        "They lose access at once, and a call that they are in ends. Their phone stops alerting when it is next online. What they have sent stays.",
      confirmLabel: "Remove",
      destructive: true,
    };
    if (!hasAccepted || (await confirm(question))) change.mutate(() => endInvitation(carer.id));
  }

  return (
    <View role="group" aria-label={name} className="gap-2 border-b border-line pb-3">
      <Text variant="label">{name}</Text>
      <Text variant="caption">
        {[hasAccepted && carer.email, carer.until ? `Last day ${formatDate(carer.until)}` : "No last day"]
          .filter(Boolean)
          .join(" · ")}
      </Text>
      {!hasAccepted && <Badge label="Invited, not yet accepted" tone="warning" icon="mail-outline" />}
      {change.error && <ErrorState message={describeError(change.error)} />}
      {isEditing ? (
        <InviteForm carer={carer} onClose={() => setIsEditing(false)} />
      ) : (
        <View className="flex-row flex-wrap gap-3">
          <Button label="Change last day" variant="outline" onPress={() => setIsEditing(true)} className="grow" />
          <Button label={verb} variant="ghost-danger" busy={change.isPending} onPress={remove} />
        </View>
      )}
    </View>
  );
}

export function CarersCard(): ReactElement {
  const carers = useCarers();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Card eyebrow="Who cares for your pets">
      {carers.isPending && <LoadingState label="Loading your carers…" />}
      {carers.isError && <ErrorState message={describeError(carers.error)} onRetry={() => void carers.refetch()} />}
      {carers.data?.length === 0 && !isInviting && (
        <Text tone="secondary">
          Only you. Invite a partner or a sitter: each has their own sign-in, and everyone sees who gave a dose.
        </Text>
      )}
      {carers.data?.map((carer) => (
        <CarerRow key={carer.id} carer={carer} />
      ))}
      {isInviting ? (
        <InviteForm onClose={() => setIsInviting(false)} />
      ) : (
        <Button label="Invite a carer" icon="person-add-outline" onPress={() => setIsInviting(true)} />
      )}
    </Card>
  );
}
