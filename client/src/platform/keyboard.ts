import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** Whether a phone's keyboard covers part of the screen. A browser never says that it does. */
export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", () => setIsOpen(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}
