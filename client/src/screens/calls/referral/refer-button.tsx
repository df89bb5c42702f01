import { wallClockAt, type Consultation } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { describeError } from "@/api";
import { consultationsApi } from "@/calls/services";
import { deviceTimeZone } from "@/platform/time-zone";
import { Badge, Button, confirm, formatTime, Text } from "@/ui";

/** A vet's "Go to a clinic now". */
export function ReferButton({ consultation }: { consultation: Consultation }): ReactElement {
  const referral = useMutation({ gcTime: 0, mutationFn: () => consultationsApi.refer(consultation.id) });
  const referredAt = consultation.referredAt ?? referral.data?.referredAt;

  async function refer(): Promise<void> {
    const message = "It fills the owner's screen, with their clinics to dial, and stays in their history.";
    const question = { title: "Tell the owner to go to a clinic now?", message, confirmLabel: "Tell them now" };
    if (await confirm({ ...question, destructive: true })) referral.mutate();
  }

  if (referredAt) {
    const { time } = wallClockAt(Date.parse(referredAt), deviceTimeZone());
    return <Badge icon="medkit" tone="danger" label={`Sent to a clinic at ${formatTime(time)}`} />;
  }
  return (
    <>
      <Button label="Send to a clinic" variant="outline" busy={referral.isPending} onPress={refer} className="grow" />
      {referral.isError && (
        <Text role="alert" tone="danger" className="w-full">
          The owner may not have been told. {describeError(referral.error)}
        </Text>
      )}
    </>
  );
}
