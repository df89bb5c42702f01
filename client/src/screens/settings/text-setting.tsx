import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { z } from "zod";
import { describeError } from "@/api";
import { Button, confirmDiscard, Dialog, ErrorState, FormTextField, ListRow, type IconName } from "@/ui";

interface TextSettingProps {
  icon: IconName;
  label: string;
  hint: string;
  value: string;
  schema: z.ZodType<string, string>;
  input: Pick<TextInputProps, "inputMode" | "autoComplete" | "autoCapitalize">;
  onSave: (value: string) => Promise<void>;
}

function Editor(props: TextSettingProps & { onClose: () => void }): ReactElement {
  const { label, hint, value, schema, input, onSave, onClose } = props;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: value },
  });
  const { isDirty, isSubmitting, errors } = formState;

  const save = handleSubmit(({ text }) =>
    onSave(text).then(onClose, (error: unknown) => setError("root", { message: describeError(error) })),
  );
  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog visible title={label} onClose={close}>
      <FormTextField
        {...input}
        control={control}
        name="text"
        label={label}
        hint={hint}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {errors.root?.message && <ErrorState message={errors.root.message} />}
      <Button label="Save" busy={isSubmitting} onPress={save} />
    </Dialog>
  );
}

/** A row that shows one line of text, and opens a dialog to change it. */
export function TextSetting(props: TextSettingProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={props.icon}
        label={props.label}
        hint={props.value || "Not set"}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <Editor {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
