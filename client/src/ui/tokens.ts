/** Each name is also a class: `bg-card`, `border-line`, `text-teal`. */
export const colors = {
  page: "#0a1720",
  card: "#0e1a26",
  raised: "#152232",
  pressed: "#1a2e3c",
  /** Behind dialogs and video. */
  shade: "#000000",

  "line-subtle": "#142530",
  line: "#1a3040",
  "line-strong": "#233d48",
  /** The edge of anything that takes input. */
  "line-field": "#5a7a8a",

  main: "#fdf8f2",
  secondary: "#a0b4c0",
  muted: "#8aa4b2",

  teal: "#77c8d1",
  warm: "#c7966e",
  indigo: "#9a9de0",
  lime: "#cbe896",
  success: "#6ad4a0",
  warning: "#e0a458",
  danger: "#f08585",
} as const;

const size = (fontPx: number, linePx: number): [string, string] => [`${fontPx / 16}rem`, `${linePx / 16}rem`];

/** In rem, so that text follows the browser's setting as it does the phone's. */
export const fontSizes = {
  display: size(48, 56),
  headline: size(24, 30),
  title: size(18, 24),
  body: size(16, 24),
  caption: size(14, 20),
};

export const metricTones = {
  appetite: "warm",
  mobility: "teal",
  mood: "indigo",
  weight: "lime",
  breaths: "teal",
  glucose: "indigo",
} as const;
