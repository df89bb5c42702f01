import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { withPlainDigits } from "../schemas/numbers";
import { WEIGHT_UNITS } from "../schemas/profile";
import { formatWeight, weightInput, weightText } from "./weight";

const problemOf = (text: string) => weightInput("kg", null).safeParse(text).error?.issues[0]?.message;

describe("a typed weight", () => {
  it.each(["4.5", "4,5", " 4,50 ", "4.5kg", "4,5 KG", "４．５", "٤٫٥", "۴٫۵", "४.५", "๔.๕", "\u200f4.5"])(
    "reads %j as 4.5 kg",
    (text) => expect(weightInput("kg", null).parse(text)).toBe(4.5),
  );

  it("reads the digits of every numbering system that the runtime knows", () => {
    const samples = Intl.supportedValuesOf("numberingSystem")
      .map((numberingSystem) => (1234567890).toLocaleString("en", { numberingSystem, useGrouping: false }))
      .filter((text) => /^\p{Nd}+$/u.test(text));
    expect(samples.length).toBeGreaterThan(50);
    expect(new Set(samples.map(withPlainDigits))).toEqual(new Set(["1234567890"]));
  });

  it("stores pounds as unrounded kilograms, and lets a typed unit override the setting", () => {
    expect(weightInput("lb", null).parse("10")).toBe(10 * 0.45359237);
    expect(weightInput("kg", null).parse("10 lbs")).toBe(10 * 0.45359237);
    expect(weightInput("lb", null).parse("10 kg")).toBe(10);
    expect(formatWeight(10 * 0.45359237, "lb")).toBe("10 lb");
  });

  it("does not guess at a comma that could mean thousands", () => {
    expect(problemOf("1,234")).toBe("The comma could mean thousands: type 1.234 or 1234");
    expect(weightInput("kg", null).parse("0,125")).toBe(0.125);
  });

  it.each([
    ["heavy", "Enter a number, like 4.5"],
    ["4.5.1", "Enter a number, like 4.5"],
    ["1e3", "Enter a number, like 4.5"],
    ["-4", "Enter a number, like 4.5"],
    ["0", "Enter a weight above zero"],
    ["4500", "Check the weight: it is too high"],
  ])("refuses %j", (text, message) => expect(problemOf(text)).toBe(message));

  it("is removed by emptying the field", () => {
    expect(weightInput("kg", 4.5).parse(" ")).toBeNull();
  });

  it("never changes when the form is saved untouched", () => {
    const weights = fc.double({ min: 0.0001, max: 1500, noNaN: true });
    fc.assert(
      fc.property(weights, fc.constantFrom(...WEIGHT_UNITS), (kg, unit) => {
        expect(weightInput(unit, kg).parse(weightText(kg, unit))).toBe(kg);
      }),
      { seed: 1 },
    );
  });
});
