require("tsx/cjs");
const { borderRadius, spacing } = require("tailwindcss/defaultTheme");
const { colors, fontSizes } = require("./src/ui/tokens");

/** What a browser needs around the app. Phones have no such elements. */
function page({ addBase, theme }) {
  if (process.env.NATIVEWIND_OS && process.env.NATIVEWIND_OS !== "web") return;
  addBase({
    "html, body, #root": { height: "100%", background: colors.page },
    body: { overflow: "hidden", fontFamily: theme("fontFamily.sans") },
    "#root": { display: "flex" },
    ":focus-visible": { outline: `2px solid ${colors.main}`, outlineOffset: "2px" },
    ":is(input, textarea, select):focus-visible": { outline: `2px solid ${colors.teal}`, outlineOffset: "-1px" },
  });
}

// Phones enlarge text and nothing else. With space in pixels a browser does the same, and large text keeps its room.
const inPixels = (sizes) =>
  Object.fromEntries(
    Object.entries(sizes).map(([step, size]) => [step, size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size]),
  );
const space = inPixels(spacing);

module.exports = {
  content: ["./src/**/*.tsx", "./src/ui/**/*.ts"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontSize: fontSizes,
    extend: {
      padding: space,
      margin: space,
      gap: space,
      minHeight: space,
      borderRadius: inPixels(borderRadius),
      maxWidth: { column: "42rem", dialog: "32rem" },
      fontFamily: { sans: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' },
    },
  },
  plugins: [page],
};
