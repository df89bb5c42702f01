import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useEffect, useRef } from "react";
import { confirm } from "../confirm";
import { guardPage } from "../page";
import { useLeave, type Leave } from "../use-leave";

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
export function useLeaveGuard(isDirty: boolean): Leave {
  const navigation = useNavigation();
  const leave = useLeave();
  const isReleased = useRef(false);

  const mayLeave = useCallback(async () => {
    if (!isReleased.current) isReleased.current = await confirmDiscard();
    return isReleased.current;
  }, []);

  usePreventRemove(isDirty, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!isDirty) return;
    isReleased.current = false;
    return guardPage({ isShown: () => navigation.isFocused(), mayLeave });
  }, [isDirty, mayLeave, navigation]);

  return (navigate) => {
    isReleased.current = true;
    leave(navigate);
  };
}
