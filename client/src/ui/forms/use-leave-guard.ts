import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { confirm } from "../confirm";
import { warnBeforeUnload } from "../page";

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: "Discard your changes?",
    message: "What you entered has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
}

/** Asks before a screen with unsaved changes is left. After a save, navigate inside the returned `leave`. */
export function useLeaveGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => (isDirty ? warnBeforeUnload() : undefined), [isDirty]);

  return (navigate) => {
    isReleased.current = true;
    navigate();
  };
}
