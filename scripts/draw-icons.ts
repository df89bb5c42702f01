// Redraws client/assets: `npx tsx scripts/draw-icons.ts`. Needs `chromium` on the PATH.
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { MARK_HEART, MARK_TOES } from "../client/src/ui/mark";
import { colors } from "../client/src/ui/tokens";

interface Picture {
  sizePx: number;
  /** The share of the picture's width that the mark takes. */
  scale: number;
  ground?: "square" | "rounded";
  /** Android tints these itself, and reads only their shape. */
  isSilhouette?: boolean;
}

const PICTURES: Record<string, Picture> = {
  icon: { sizePx: 1024, scale: 0.68, ground: "square" },
  "adaptive-icon": { sizePx: 1024, scale: 0.48 },
  "monochrome-icon": { sizePx: 1024, scale: 0.48, isSilhouette: true },
  "notification-icon": { sizePx: 96, scale: 0.92, isSilhouette: true },
  "splash-icon": { sizePx: 512, scale: 0.72 },
  favicon: { sizePx: 96, scale: 0.8, ground: "rounded" },
};

function draw({ scale, ground, isSilhouette }: Picture): string {
  const margin = 50 * (1 - scale);
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    ${ground ? `<rect width="100" height="100" rx="${ground === "rounded" ? 22 : 0}" fill="${colors.page}" />` : ""}
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      <path d="${MARK_TOES}" fill="${isSilhouette ? "white" : colors.warm}" />
      <path d="${MARK_HEART}" fill="${isSilhouette ? "white" : colors.teal}" />
    </g>
  </svg>`;
}

const browser = await chromium.launch({
  executablePath: execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--no-first-run",
    "--disable-quic",
  ],
});
const page = await browser.newPage();
for (const [name, picture] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: picture.sizePx, height: picture.sizePx });
  await page.setContent(draw(picture));
  const path = fileURLToPath(new URL(`../client/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: picture.ground !== "square" });
}
await browser.close();
