import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View, type TextInputProps } from "react-native";
import { z } from "zod";
import { describeError } from "@/api";
import { Button, ErrorState, FormTextField, ListRow, type IconName } from "@/ui";

interface TextSettingProps {
  icon: IconName;
  label: string;
  hint: string;
  value: string;
  schema: z.ZodType<string, string>;
  input: Pick<TextInputProps, "inputMode" | "autoComplete" | "autoCapitalize">;
  /** `opened` is the value that the form opened on. */
  onSave: (value: string, opened: string) => Promise<unknown>;
}

function Editor(props: TextSettingProps & { onClose: () => void }): ReactElement {
  const { label, hint, value, schema, input, onSave, onClose } = props;
  const [opened] = useState(value);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: value },
  });
  const save = handleSubmit(({ text }) =>
    onSave(text, opened).then(onClose, (error: unknown) => setError("root", { message: describeError(error) })),
  );

  return (
    <View className="gap-3 border-b border-line p-4">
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
      {formState.errors.root?.message && <ErrorState message={formState.errors.root.message} />}
      <View className="flex-row flex-wrap gap-3">
        <Button label="Cancel" variant="outline" onPress={onClose} className="grow" />
        <Button label="Save" busy={formState.isSubmitting} onPress={save} className="grow" />
      </View>
    </View>
  );
}

/** A row that shows one line of text, and turns into a form to change it. */
export function TextSetting(props: TextSettingProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <Editor {...props} onClose={() => setIsEditing(false)} />;
  return (
    <ListRow icon={props.icon} label={props.label} hint={props.value || "Not set"} onPress={() => setIsEditing(true)} />
  );
}
