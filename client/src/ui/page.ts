// A phone has no page around the app; see the web twin.
import type { PageGuard } from "./page-guard";

export function preparePage(): void {}

export function setPageTitle(_title: string): void {}

export function guardPage(_guard: PageGuard): () => void {
  return () => {};
}
