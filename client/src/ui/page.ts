// A phone has no page around the app; see the web twin.

export function preparePage(): void {}

export function setPageTitle(_title: string): void {}

export function warnBeforeUnload(): () => void {
  return () => {};
}
