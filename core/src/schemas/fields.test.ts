import { expect, test } from "vitest";
import { dateField, optionalText, typedText } from "./fields";

test("an optional field may be left empty, even where its rule takes no null", () => {
  const lastDay = optionalText(dateField);
  expect([lastDay.parse(""), lastDay.parse("  "), lastDay.parse("2026-06-17")]).toEqual([null, null, "2026-06-17"]);
  expect(lastDay.safeParse("2026-13-01").error?.issues[0]?.message).toBe("Choose a date");
});

test("a note that two people wrote can be corrected, but not made longer than it is", () => {
  const joined = "a".repeat(1500);
  expect(typedText("note", joined).parse(`b${joined.slice(1)}`)).toHaveLength(1500);
  expect(typedText("note", joined).safeParse(`${joined}b`).success).toBe(false);
  expect(typedText("note", "short").safeParse(joined).error?.issues[0]?.message).toBe("Use at most 1000 characters");
});
