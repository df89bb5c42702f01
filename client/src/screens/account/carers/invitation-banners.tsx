import type { Invitation } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { describeError } from "@/api";
import { Banner, Button, ErrorState, formatDate } from "@/ui";
import { accept, endInvitation, useInvitationChange, useInvitations } from "./invitations";

function InvitationBanner({ id, ownerName, ownerEmail, until }: Invitation): ReactElement {
  const [accepting, declining] = [useInvitationChange(), useInvitationChange()];
  const error = accepting.error ?? declining.error;
  const period = until ? ` Your last day would be ${formatDate(until)}.` : "";
  return (
    <Banner
      icon="people-outline"
      title={`${ownerName} invites you to care for their pets`}
      message={`From ${ownerEmail}.${period} They will not see your own pets.`}
    >
      {error && <ErrorState message={describeError(error)} />}
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Decline"
          variant="outline"
          busy={declining.isPending}
          disabled={accepting.isPending}
          onPress={() => declining.mutate(() => endInvitation(id))}
          className="grow"
        />
        <Button
          label="Accept"
          busy={accepting.isPending}
          disabled={declining.isPending}
          onPress={() => accepting.mutate(() => accept(id))}
          className="grow"
        />
      </View>
    </Banner>
  );
}

/** Anyone can send an invitation, so however many wait, they take little of the screen. */
export function InvitationBanners({ most = Infinity }: { most?: number }): ReactElement {
  const invitations = useInvitations().data ?? [];
  return (
    <>
      {invitations.slice(0, most).map((invitation) => (
        <InvitationBanner key={invitation.id} {...invitation} />
      ))}
    </>
  );
}
