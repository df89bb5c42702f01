import { DarkTheme } from "expo-router";
import { colors } from "@/ui";

/** What the navigator paints behind and between screens. */
export const navigationTheme: typeof DarkTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.teal,
    background: colors.page,
    card: colors.card,
    text: colors.main,
    border: colors.line,
    notification: colors.danger,
  },
};
