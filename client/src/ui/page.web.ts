import Ionicons from "@expo/vector-icons/Ionicons";
import Constants from "expo-constants";
import type { PageGuard } from "./page-guard";

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** react-native-web presses only buttons with Space, and knows nothing of arrow keys in a radio group. */
function operateChoice(event: KeyboardEvent): void {
  const control = event.target;
  if (!(control instanceof HTMLElement) || !control.matches("[role=checkbox], [role=switch], [role=radio]")) return;
  if (event.altKey || event.ctrlKey || event.metaKey) return;

  const radios = [...(control.closest("[role=radiogroup]")?.querySelectorAll<HTMLElement>("[role=radio]") ?? [])];
  const step = ARROW_STEPS[event.key];
  const next = step ? radios.at((radios.indexOf(control) + step) % radios.length) : event.key === " " && control;
  if (!next) return;
  event.preventDefault();
  next.focus();
  next.click();
}

const guardedScreens = new Set<PageGuard & { url: URL; entry: unknown }>();

/**
 * The router answers the browser's Back by resetting its state, which no screen can prevent. So the event is kept from
 * it until the user has chosen, and then either repeated or undone.
 */
async function holdBack(event: PopStateEvent): Promise<void> {
  const screen = [...guardedScreens].find(({ isShown, url }) => isShown() && url.pathname !== location.pathname);
  if (!screen || !event.isTrusted) return;
  event.stopImmediatePropagation();
  const wanted = location.href;
  const mayLeave = await screen.mayLeave();
  // Back was pressed again meanwhile, and the newer question decides.
  if (location.href !== wanted) return;
  if (mayLeave) window.dispatchEvent(new PopStateEvent("popstate", { state: event.state as unknown }));
  else history.pushState(screen.entry, "", screen.url);
}

export function preparePage(): void {
  window.addEventListener("popstate", holdBack, { capture: true });
  // Left to the first icon, the font may first be needed offline, and that failure would go uncaught.
  Ionicons.loadFont().catch(console.warn);
  document.addEventListener("keydown", operateChoice, { capture: true });
}

export function setPageTitle(title: string): void {
  document.title = [...new Set([title, Constants.expoConfig?.name])].join(" · ");
}

/** Until the returned function is called, the browser's Back, Reload and Close ask first. */
export function guardPage(guard: PageGuard): () => void {
  const guarded = { ...guard, url: new URL(location.href), entry: history.state as unknown };
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
  guardedScreens.add(guarded);
  window.addEventListener("beforeunload", warn);
  return () => {
    guardedScreens.delete(guarded);
    window.removeEventListener("beforeunload", warn);
  };
}
