import { useNavigation } from "expo-router";

export type Leave = (navigate: () => void) => void;

/**
 * For leaving a screen once a save has ended. By then the user may have gone back, or opened another screen over this
 * one, which must not be closed in its place. So `navigate` runs only when this screen is the one that shows.
 */
export function useLeave(): Leave {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) return navigate();
    const stop = navigation.addListener("focus", () => {
      stop();
      navigate();
    });
  };
}
