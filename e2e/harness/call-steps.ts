import { expect, type Page } from "@playwright/test";
import type { CallMode, Pet } from "@senior-pet-care/core";
import type { TestServer } from "../../server/src/testing";
import type { Device, DeviceOptions } from "./device";
import type { Open, Person } from "./fixtures";
import { notificationTitles } from "./notifications";
import { seedPet } from "./seed";
import { button } from "./steps";

declare global {
  interface Window {
    openedPeers: RTCPeerConnection[];
    openedTracks: MediaStreamTrack[];
  }
}

export const heading = (page: Page, name: string | RegExp) => page.getByRole("heading", { name, exact: true });

/** Call it before the app loads. It notes every connection and track that the app opens, and changes nothing. */
export async function observeMedia({ context }: Device): Promise<void> {
  await context.addInitScript(`
    window.openedPeers = [];
    window.openedTracks = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(...args) {
        super(...args);
        openedPeers.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices?.getUserMedia.bind(navigator.mediaDevices);
    if (getUserMedia) {
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        const stream = await getUserMedia(constraints);
        openedTracks.push(...stream.getTracks());
        return stream;
      };
    }
  `);
}

export interface Received {
  frames: number;
  /** Rises only while sound arrives and an unmuted element plays it. */
  soundEnergy: number;
  audioPackets: number;
}

/** Totals from WebRTC's statistics, over the connections that are open. */
export function received(page: Page): Promise<Received> {
  return page.evaluate(async () => {
    const totals = { frames: 0, soundEnergy: 0, audioPackets: 0 };
    for (const peer of window.openedPeers.filter(({ signalingState }) => signalingState !== "closed")) {
      (await peer.getStats()).forEach((stats) => {
        if (stats.type !== "inbound-rtp") return;
        totals.frames += stats.framesDecoded ?? 0;
        totals.soundEnergy += stats.totalAudioEnergy ?? 0;
        if (stats.kind === "audio") totals.audioPackets += stats.packetsReceived;
      });
    }
    return totals;
  });
}

/** Waits for `amount` more of something to arrive, counting across a connection that is rebuilt. */
export async function expectMore(page: Page, what: keyof Received, amount: number): Promise<void> {
  let last = (await received(page))[what];
  let gained = 0;
  const gain = async () => {
    const now = (await received(page))[what];
    gained += Math.max(0, now - last);
    last = now;
    return gained;
  };
  await expect.poll(gain, { message: `${what} received`, intervals: [200] }).toBeGreaterThan(amount);
}

/** About one beep of Chromium's fake microphone, and far above silence. */
export const AUDIBLE = 0.005;

export const expectSound = (page: Page) => expectMore(page, "soundEnergy", AUDIBLE);
export const expectPicture = (page: Page) => expectMore(page, "frames", 5);

export async function expectBothWays(pages: Page[], mode: CallMode = "video"): Promise<void> {
  await Promise.all(pages.flatMap((page) => [expectSound(page), mode === "video" && expectPicture(page)]));
}

/** The call's length. "Reconnecting…" has a timer too, of the time left. */
export const callTimer = (page: Page) => page.getByRole("timer").filter({ hasNotText: /left$/ });

/** The app's latest connection events, which say why a call failed. */
export const connectionLog = (page: Page): Promise<string[]> =>
  page.evaluate(() => JSON.parse(localStorage.getItem("connection-log") ?? "[]").slice(-60));

/** Every track since the page loaded, such as "audio live" or "video ended". */
export function tracksOpened(page: Page): Promise<string[]> {
  return page.evaluate(() => window.openedTracks.map(({ kind, readyState }) => `${kind} ${readyState}`));
}

export const liveTracks = async (page: Page) => (await tracksOpened(page)).filter((it) => it.endsWith("live")).sort();

/** No microphone, camera, connection, sound or call notification is left. */
export async function expectAllReleased(page: Page): Promise<void> {
  await expect.poll(() => liveTracks(page)).toEqual([]);
  const connected = () => window.openedPeers.filter(({ connectionState }) => connectionState === "connected").length;
  await expect.poll(() => page.evaluate(connected)).toBe(0);
  await expect(page.locator("audio")).toHaveCount(0);
  await expect.poll(() => notificationTitles(page, "consult-ongoing")).toEqual([]);
}

/** From Vet Queue. */
export async function goAvailable(page: Page): Promise<void> {
  await page.getByRole("switch", { name: "Available" }).click();
  await expect(page.getByRole("switch", { name: "Available" })).toBeChecked();
}

/** From Consult Request to the waiting screen. */
export async function requestCall(page: Page, mode: CallMode = "video", reason = "Off his food"): Promise<void> {
  await page.getByLabel("What is worrying you?").fill(reason);
  await page.getByRole("radio", { name: mode === "video" ? "Video" : "Voice" }).click();
  await button(page, "Call").click();
  await expect(heading(page, "Waiting for a vet")).toBeVisible();
}

/** From Vet Queue to Call. */
export async function acceptCall(page: Page, petName = "Biscuit"): Promise<void> {
  await button(page, `Accept ${petName}`).click();
  await expect(button(page, "Hang up")).toBeVisible();
}

export interface Parties {
  owner: Person;
  vet: Person;
  pet: Pet;
}

export interface PartyOptions {
  owner?: DeviceOptions;
  vet?: DeviceOptions;
  pet?: Partial<Pet>;
  /** Runs before either app loads. */
  prepare?: (parties: Parties) => Promise<unknown>;
}

/** An owner on Consult Request with one pet, and an available vet on Vet Queue. */
export async function openParties(open: Open, server: TestServer, options: PartyOptions = {}): Promise<Parties> {
  const user = await server.signIn();
  const pet = await seedPet(user, options.pet);
  const owner = await open.as(user, { ...options.owner, path: null });
  const vet = await open.vet({ ...options.vet, path: null });
  await Promise.all([observeMedia(owner), observeMedia(vet), options.prepare?.({ owner, vet, pet })]);
  await Promise.all([owner.goto("/consult"), vet.goto("/queue")]);
  await goAvailable(vet.page);
  return { owner, vet, pet };
}

/** Through the real screens, until media flows both ways. */
export async function connect({ owner, vet, pet }: Parties, mode: CallMode = "video"): Promise<void> {
  await requestCall(owner.page, mode);
  await acceptCall(vet.page, pet.name);
  await expectBothWays([owner.page, vet.page], mode);
}
