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
    // Today checks for others' records at each opening, also of an alert that it has shown before.
    const opened = route.startsWith("/today") ? `${route.includes("?") ? "&" : "?"}opened=${Date.now()}` : "";
    router.navigate((route + opened) as Href);
  }, [route]);
}
