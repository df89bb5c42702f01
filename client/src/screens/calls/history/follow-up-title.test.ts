import { expect, test } from "vitest";
import { followUpTitle } from "./follow-up-title";

test("a short follow-up becomes the title, on one line", () => {
  expect(followUpTitle(" Blood test\nin 2 weeks ")).toBe("Blood test in 2 weeks");
});

test("a long one is cut between words, never inside a dose", () => {
  expect(followUpTitle(`${"a".repeat(95)} 12.75 mg daily`)).toBe(`${"a".repeat(95)}…`);
  expect(followUpTitle(`${"𠮷".repeat(96)}12.75mg`)).toBe(`${"𠮷".repeat(96)}…`);
});
