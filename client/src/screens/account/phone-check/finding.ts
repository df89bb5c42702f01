import { openSystemSettings } from "@/platform/system-settings";

export const STATUS_WORDS = {
  pass: "Passed",
  fail: "Needs attention",
  note: "Note",
  running: "Testing",
  untested: "Not tested",
} as const;

export interface Remedy {
  label: string;
  run(): unknown;
}

/** One line of the check. */
export interface Finding {
  label: string;
  status: keyof typeof STATUS_WORDS;
  detail: string;
  remedy?: Remedy;
}

export const settingsRemedy = (open: (() => Promise<void>) | null): Remedy | undefined =>
  open ? { label: "Open settings", run: open } : undefined;

/** For a permission that was refused. A browser's settings cannot be opened, so it gets directions. */
export function refused(label: string): Finding {
  const where = openSystemSettings ? "Settings" : "this site's settings, behind the icon beside the address";
  return {
    label,
    status: "fail",
    detail: `Not allowed. Allow it in ${where}.`,
    remedy: settingsRemedy(openSystemSettings),
  };
}

export function reportText(heading: string[], findings: Finding[]): string {
  const lines = findings.map(({ label, status, detail }) => `${label}: ${STATUS_WORDS[status]}. ${detail}`);
  return [...heading, "", ...lines].join("\n");
}
