import { createCipheriv } from "node:crypto";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { button } from "./steps";

const [WIDTH, HEIGHT] = [4032, 3024];
/** Each layer of noise has blotches of this many pixels, and this strength. The finest is a sensor's grain. */
const LAYERS = [
  [400, 0.5],
  [100, 0.3],
  [24, 0.2],
  [6, 0.15],
  [1, 0.06],
] as const;

/** The same on every run. */
const noise = (bytes: number): Buffer =>
  createCipheriv("aes-128-ctr", Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(bytes));

/**
 * A stand-in for a phone's photo: 12 megapixels with detail at every scale, so that it compresses no better than fur.
 * It is stored on its side, as a phone stores a portrait, with a location.
 */
export async function phonePhoto(): Promise<Buffer> {
  const pixels = new Float32Array(WIDTH * HEIGHT * 3);
  for (const [blotchPx, strength] of LAYERS) {
    const raw = { width: Math.ceil(WIDTH / blotchPx), height: Math.ceil(HEIGHT / blotchPx), channels: 3 } as const;
    const small = sharp(noise(raw.width * raw.height * 3), { raw }).modulate({ saturation: 0.3 });
    const layer = await small.resize(WIDTH, HEIGHT, { fit: "fill" }).raw().toBuffer();
    for (let at = 0; at < pixels.length; at++) pixels[at]! += (layer[at]! - 128) * strength * 1.5;
  }
  return sharp(
    Uint8ClampedArray.from(pixels, (value) => value + 128),
    { raw: { width: WIDTH, height: HEIGHT, channels: 3 } },
  )
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Through the browser's file chooser. */
export async function addPhoto(page: Page, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Add a photo").click()]);
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}
