import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import type { User } from "@senior-pet-care/core";

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };

export interface DeviceOptions extends BrowserContextOptions {
  /** The first route, such as "/settings". With null the page stays blank, for set-up that must come first. */
  path?: string | null;
  /** Where the device's clock starts. It runs on from there, and `page.clock` moves it. */
  clock?: string | number;
}

/** One browser profile, with its own cookies and storage. */
export interface Device {
  context: BrowserContext;
  page: Page;
  /** Loads one of the app's routes afresh. */
  goto(path: string): Promise<void>;
  /** Uncaught errors, and requests to any host but the server. */
  faults: string[];
}

interface Credentials {
  email: string;
  user: User;
  refreshToken: string;
}

/** What signing in through the screen leaves in a browser. */
export function signedInState(
  url: URL,
  { email, user, refreshToken }: Credentials,
): BrowserContextOptions["storageState"] {
  const cookie = { name: "refresh_token", value: refreshToken, domain: url.hostname, path: "/auth", expires: -1 };
  const account = JSON.stringify({ resident: { user, email }, signedIn: true });
  return {
    cookies: [{ ...cookie, httpOnly: true, secure: url.protocol === "https:", sameSite: "Strict" }],
    origins: [{ origin: url.origin, localStorage: [{ name: "account", value: account }] }],
  };
}

export async function openDevice(
  browser: Browser,
  serverUrl: string,
  credentials: Credentials | null,
  { path = "/", clock, ...options }: DeviceOptions = {},
): Promise<Device> {
  const url = new URL(serverUrl);
  const context = await browser.newContext({
    viewport: PHONE,
    locale: "en-GB",
    timezoneId: "UTC",
    permissions: ["microphone", "camera", "notifications"],
    storageState: credentials ? signedInState(url, credentials) : undefined,
    ...options,
  });
  if (clock !== undefined) await context.clock.install({ time: clock });

  const faults: string[] = [];
  context.on("weberror", (event) => faults.push(event.error().stack || String(event.error())));
  context.on("request", (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith("http") && hostname !== url.hostname) faults.push(`Contacted ${request.url()}`);
  });

  const page = await context.newPage();
  const goto = async (route: string): Promise<void> => void (await page.goto(`${url.origin}/app${route}`));
  if (path !== null) await goto(path);
  return { context, page, goto, faults };
}
