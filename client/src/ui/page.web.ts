import Constants from "expo-constants";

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

export function preparePage(): void {
  document.addEventListener("keydown", operateChoice, { capture: true });
}

export function setPageTitle(title: string): void {
  document.title = [...new Set([title, Constants.expoConfig?.name])].join(" · ");
}

/** Until the returned function is called, the browser asks before it closes or reloads the page. */
export function warnBeforeUnload(): () => void {
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener("beforeunload", warn);
  return () => window.removeEventListener("beforeunload", warn);
}
