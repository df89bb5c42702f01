import { fileURLToPath } from "node:url";
import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

/** Fails on anything that axe-core rates serious or critical on the screen as it stands. */
export async function expectAccessible(page: Page): Promise<void> {
  // A dialog that is still fading in has too little contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((it) => it.playState !== "running" || it.effect?.getTiming().iterations === Infinity),
  );
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ resultTypes: ['violations'] })");
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(serious).toEqual([]);
}

/** Fails if text at 200% pushes any words or field off the side of the screen as it stands. */
export async function expectFitsLargeText(page: Page): Promise<void> {
  const setTextSize = (size: string): Promise<string> =>
    page.evaluate((size) => (document.documentElement.style.fontSize = size), size);
  const pushedOff = (): Promise<string[]> =>
    page.evaluate(() =>
      [...document.querySelectorAll("[dir=auto], input, textarea, button")]
        .filter(
          (element) => element.getBoundingClientRect().left < 0 || element.getBoundingClientRect().right > innerWidth,
        )
        .map((element) => element.outerHTML),
    );
  await setTextSize("200%");
  await expect.poll(pushedOff).toEqual([]);
  await setTextSize("");
}

/** Saves .screenshots/NAME.png at the repository's root, for a person to look at. Nothing compares it. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const path = fileURLToPath(new URL(`../../.screenshots/${name}.png`, import.meta.url));
  await page.screenshot({ path, animations: "disabled" });
}

/** Saves a screenshot, and checks the screen for access and for large text. */
export async function look(page: Page, name: string): Promise<void> {
  await screenshot(page, name);
  await expectAccessible(page);
  await expectFitsLargeText(page);
}
