import { zodResolver } from "@hookform/resolvers/zod";
import { requestCodeBody } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { account } from "@/account";
import { describeError, type CodeOutcome } from "@/api";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { FormTextField } from "@/ui/forms/form-fields";
import { ErrorState } from "@/ui/states";

function confirmDisplacing(address: string): Promise<boolean> {
  return confirm({
    title: "Stop another account's reminders?",
    message: `This device still rings the reminders of ${address}. Signing in with a different address stops them.`,
    confirmLabel: "Stop them and continue",
    destructive: true,
  });
}

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string, outcome: CodeOutcome) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(requestCodeBody),
    defaultValues: { email: initialEmail },
  });

  const submit = handleSubmit(async ({ email }) => {
    const displaced = account.displacedBy(email);
    if (displaced && !(await confirmDisplacing(displaced))) return;
    try {
      onSent(email, await account.requestCode(email));
    } catch (error) {
      setError("root", { message: describeError(error) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        hint="We send you a code, so there is no password. New here? This makes your account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submit()}
      />
      {formState.errors.root?.message && <ErrorState message={formState.errors.root.message} />}
      <Button label="Send code" busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
