import { expect, test } from "vitest";
import { dateField, optionalText } from "./fields";

test("an optional field may be left empty, even where its rule takes no null", () => {
  const lastDay = optionalText(dateField);
  expect([lastDay.parse(""), lastDay.parse("  "), lastDay.parse("2026-06-17")]).toEqual([null, null, "2026-06-17"]);
  expect(lastDay.safeParse("2026-13-01").error?.issues[0]?.message).toBe("Choose a date");
});
