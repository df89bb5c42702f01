import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { createStore, useStore } from "zustand";
import { Button, type ButtonProps } from "./button";
import { Dialog } from "./dialog";
import { Text } from "./text";

interface Question {
  title: string;
  message?: string;
}

interface Choice<Value> extends Pick<ButtonProps, "label" | "variant"> {
  value: Value;
}

interface OpenQuestion extends Question {
  choices: Choice<unknown>[];
  answer(choice?: Choice<unknown>): void;
}

const asking = createStore<{ open?: OpenQuestion }>(() => ({}));

/** Resolves to the choice that the user makes, or to undefined if they close the question or a newer one replaces it. */
export function choose<Value>(question: Question, choices: Choice<Value>[]): Promise<Value | undefined> {
  asking.getState().open?.answer();
  return new Promise((resolve) => {
    const answer = (choice?: Choice<Value>): void => {
      asking.setState({ open: undefined });
      resolve(choice?.value);
    };
    asking.setState({ open: { ...question, choices, answer } });
  });
}

interface Confirmation extends Question {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Resolves to true only if the user confirms. */
export async function confirm({ confirmLabel, cancelLabel, destructive, ...question }: Confirmation): Promise<boolean> {
  const choice = await choose(question, [
    { value: true, label: confirmLabel, variant: destructive ? "danger" : "teal" },
    { value: false, label: cancelLabel ?? "Cancel" },
  ]);
  return choice === true;
}

/** Shows the questions of `choose` and `confirm`. Mounted once, at the root; unmounting it cancels an open question. */
export function ConfirmHost(): ReactElement | null {
  const { open } = useStore(asking);
  useEffect(() => () => asking.getState().open?.answer(), []);
  if (!open) return null;
  return (
    <Dialog visible title={open.title} onClose={() => open.answer()}>
      {Boolean(open.message) && <Text tone="secondary">{open.message}</Text>}
      <View className="gap-3">
        {open.choices.map((choice) => (
          <Button
            key={choice.label}
            label={choice.label}
            variant={choice.variant ?? "outline"}
            onPress={() => open.answer(choice)}
          />
        ))}
      </View>
    </Dialog>
  );
}
