import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";
import { reminders } from "./service";

/** Opens the screen that a tapped notification leads to. Call it where the signed-in routes are mounted. */
export function useNotificationRoute(): void {
  const route = useStore(reminders.state, (state) => state.route);
  useEffect(() => {
    if (!route) return;
    reminders.state.setState({ route: null });
    router.navigate(route as Href);
  }, [route]);
}
