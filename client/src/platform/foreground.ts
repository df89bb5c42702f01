import { AppState } from "react-native";

export function onVisibilityChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
}

export function onForeground(listener: () => void): () => void {
  return onVisibilityChange((inFront) => {
    if (inFront) listener();
  });
}

export function isInFront(): boolean {
  return AppState.currentState === "active";
}
