import { zodResolver } from "@hookform/resolvers/zod";
import { dateField, emailField, isRefusal, optionalText, type Invitation } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { describeError } from "@/api";
import { shownTimeZone, useToday } from "@/store";
import { Button, ErrorState, FormDateField, FormTextField, Text } from "@/ui";
import { invite, useInvitationChange } from "./invitations";

const schema = z.object({ email: emailField, until: optionalText(dateField) });

/** Invites someone, or with `carer` changes their last day. */
export function InviteForm({ carer, onClose }: { carer?: Invitation; onClose: () => void }): ReactElement {
  const today = useToday();
  const change = useInvitationChange();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: carer?.email ?? "", until: carer?.until ?? "" },
  });
  const send = handleSubmit((values) =>
    change
      .mutateAsync(() => invite({ ...values, timeZone: shownTimeZone() }))
      .then(onClose, (error: unknown) => {
        const field = isRefusal(error, "invalid") && error.field;
        setError(field === "email" || field === "until" ? field : "root", { message: describeError(error) });
      }),
  );

  return (
    <View className="gap-3">
      {!carer && (
        <FormTextField
          control={control}
          name="email"
          label="Their e-mail address"
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoFocus
        />
      )}
      <FormDateField
        control={control}
        name="until"
        label="Last day (optional)"
        hint="Their access and their alerts end at midnight after it."
        min={today}
        clearable
      />
      {!carer && (
        <Text variant="caption">
          They will see all your pets and their records, your name and e-mail address, and your clinics. They can record
          doses, keep logs, edit reminders and call a vet. They cannot delete a pet or invite others.
        </Text>
      )}
      {formState.errors.root?.message && <ErrorState message={formState.errors.root.message} />}
      <View className="flex-row flex-wrap gap-3">
        <Button label="Cancel" variant="outline" onPress={onClose} className="grow" />
        <Button
          label={carer ? "Save" : "Send invitation"}
          busy={formState.isSubmitting}
          onPress={send}
          className="grow"
        />
      </View>
    </View>
  );
}
