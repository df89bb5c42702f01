import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { createStore, useStore } from "zustand";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { Text } from "./text";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const asking = createStore<{ open?: Question & { answer: (isConfirmed: boolean) => void } }>(() => ({}));

/** Resolves to true only if the user confirms. A newer question cancels one that is still open. */
export function confirm(question: Question): Promise<boolean> {
  asking.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      asking.setState({ open: undefined });
      resolve(isConfirmed);
    };
    asking.setState({ open: { ...question, answer } });
  });
}

/** Shows the questions of `confirm`. Mounted once, at the root; unmounting it cancels an open question. */
export function ConfirmHost(): ReactElement | null {
  const { open } = useStore(asking);
  useEffect(() => () => asking.getState().open?.answer(false), []);
  if (!open) return null;
  return (
    <Dialog visible title={open.title} onClose={() => open.answer(false)}>
      {Boolean(open.message) && <Text tone="secondary">{open.message}</Text>}
      <View className="gap-3">
        <Button
          label={open.confirmLabel}
          variant={open.destructive ? "danger" : "teal"}
          onPress={() => open.answer(true)}
        />
        <Button label={open.cancelLabel ?? "Cancel"} variant="outline" onPress={() => open.answer(false)} />
      </View>
    </Dialog>
  );
}
