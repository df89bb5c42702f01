/** Class names are written out whole, because Tailwind finds them by reading the source. */
export const TONES = {
  main: { text: "text-main", tint: "bg-raised", border: "border-line-strong" },
  secondary: { text: "text-secondary", tint: "bg-raised", border: "border-line-strong" },
  muted: { text: "text-muted", tint: "bg-raised", border: "border-line-strong" },
  /** For a label on a filled button. */
  page: { text: "text-page", tint: "bg-main", border: "border-main" },
  teal: { text: "text-teal", tint: "bg-teal/[.12]", border: "border-teal/30" },
  warm: { text: "text-warm", tint: "bg-warm/[.12]", border: "border-warm/30" },
  indigo: { text: "text-indigo", tint: "bg-indigo/[.12]", border: "border-indigo/30" },
  lime: { text: "text-lime", tint: "bg-lime/[.12]", border: "border-lime/30" },
  success: { text: "text-success", tint: "bg-success/[.12]", border: "border-success/30" },
  warning: { text: "text-warning", tint: "bg-warning/[.12]", border: "border-warning/30" },
  danger: { text: "text-danger", tint: "bg-danger/[.12]", border: "border-danger/30" },
} as const;

export type Tone = keyof typeof TONES;
