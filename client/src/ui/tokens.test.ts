import { describe, expect, test } from "vitest";
import { colors, fontSizes } from "./tokens";
import { TONES } from "./tones";

const channels = (name) => [1, 3, 5].map((at) => parseInt(colors[name].slice(at, at + 2), 16) / 255);
const over = (top, opacity, ground) => top.map((channel, index) => channel * opacity + ground[index] * (1 - opacity));

function luminance(color) {
  const [red, green, blue] = color.map((it) => (it <= 0.04045 ? it / 12.92 : ((it + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ["page", "card", "raised", "pressed"];
const INKS = Object.keys(TONES).filter((tone) => tone !== "page");

test("the measure agrees with WCAG's known ratios", () => {
  expect(contrast([0, 0, 0], [1, 1, 1])).toBeCloseTo(21);
  expect(contrast(Array(3).fill(0x76 / 255), [1, 1, 1])).toBeCloseTo(4.54);
});

describe.each(INKS)("%s text", (ink) => {
  test("keeps 4.5:1 on every surface, and as the fill under a button's label", () => {
    for (const surface of SURFACES) expect(contrast(channels(ink), channels(surface)), surface).toBeGreaterThan(4.5);
  });

  test("keeps 4.5:1 on its own tint, as do the plain tones", () => {
    const opacity = Number(/\[(.+)\]/.exec(TONES[ink].tint)?.[1] ?? 0);
    for (const surface of ["page", "card", "raised"]) {
      const tint = over(channels(ink), opacity, channels(surface));
      for (const text of [ink, "main", "secondary"]) {
        expect(contrast(channels(text), tint), `${text} on ${surface}`).toBeGreaterThan(4.5);
      }
    }
  });
});

test.each(SURFACES)("a field's border keeps 3:1 on %s", (surface) => {
  expect(contrast(channels("line-field"), channels(surface))).toBeGreaterThan(3);
});

test("no text is smaller than 14", () => {
  for (const [size] of Object.values(fontSizes)) expect(parseFloat(size) * 16).toBeGreaterThanOrEqual(14);
});
