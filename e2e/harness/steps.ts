import type { Locator, Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel("E-mail address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
}

export async function enterCode(page: Page, code = "000000"): Promise<void> {
  await page.getByLabel("Code", { exact: true }).fill(code);
  await page.getByRole("button", { name: "Sign in" }).click();
}

/** Through the Sign-in screen of a local server. */
export async function signIn(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await enterCode(page);
}

/** From Pet List to the new pet's profile. */
export async function addPet(page: Page, name = "Biscuit"): Promise<void> {
  await page.getByRole("button", { name: /^Add( pet)?$/ }).click();
  await page.getByLabel("Name", { exact: true }).fill(name);
  await page.getByLabel("Species").selectOption({ label: "Dog" });
  await page.getByLabel("Born on").fill("2012-06-01");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("heading", { name, level: 1 }).waitFor();
}

/** Mends a fault, then presses its retry button by key, which is harmless if the app has noticed and taken it away. */
export async function retryAfter(mend: () => Promise<void>, retry: Locator): Promise<void> {
  await retry.focus();
  await mend();
  await retry.page().keyboard.press("Enter");
}
