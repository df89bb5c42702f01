import type { Page } from "@playwright/test";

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
