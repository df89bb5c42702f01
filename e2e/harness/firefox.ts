import { launch } from "puppeteer-core";
import { findFirefox } from "../../scripts/lib/programs.js";
import type { TestServer, TestUser } from "../../server/src/testing";
import { observeMedia } from "./call-steps";
import { PHONE, signedInState } from "./device";

const PREFERENCES = {
  "media.navigator.streams.fake": true,
  "media.navigator.permission.disabled": true,
  "media.peerconnection.ice.loopback": true,
  "media.autoplay.default": 0,
  // Whatever Firefox would fetch for itself goes to a proxy that is not there. Loopback is exempt.
  "network.proxy.type": 1,
  "network.proxy.http": "127.0.0.1",
  "network.proxy.http_port": 9,
  "network.proxy.ssl": "127.0.0.1",
  "network.proxy.ssl_port": 9,
  "network.proxy.failover_direct": false,
  "network.proxy.allow_bypass": false,
};

/**
 * The installed Firefox, signed in, with a fake camera and microphone. Puppeteer drives it, as Playwright needs a build
 * of its own. The steps that only evaluate scripts, such as `expectPicture`, work on its page too.
 */
export async function openFirefox(server: TestServer, user: TestUser) {
  const browser = await launch({
    browser: "firefox",
    executablePath: findFirefox(),
    extraPrefsFirefox: PREFERENCES,
    defaultViewport: PHONE,
  });
  const page = await browser.newPage();
  await observeMedia({ context: { addInitScript: (script) => page.evaluateOnNewDocument(script) } });
  const { cookies, origins } = signedInState(new URL(server.url), user);
  await browser.setCookie(...cookies.map(({ expires, ...cookie }) => cookie));
  await page.evaluateOnNewDocument(
    (items) => items.forEach(({ name, value }) => localStorage.setItem(name, value)),
    origins[0].localStorage,
  );

  return {
    page,
    goto: (route: string) => page.goto(`${server.url}/app${route}`),
    press: (name: string, role = "button") => page.locator(`::-p-aria([name="${name}"][role="${role}"])`).click(),
    text: () => page.evaluate(() => document.body.innerText),
    close: () => browser.close(),
  };
}
