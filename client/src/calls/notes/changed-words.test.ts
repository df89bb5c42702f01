import { expect, test } from "vitest";
import { changedWords } from "./changed-words";

const marked = (text: string, other: string) =>
  changedWords(text, other)
    .map((passage) => (passage.isChanged ? `[${passage.text}]` : passage.text))
    .join("");

test("a corrected amount is marked whole, on both sides", () => {
  expect(marked("Give 0.5 mg daily", "Give 5 mg daily")).toBe("Give [0.5] mg daily");
  expect(marked("Give 5 mg daily", "Give 0.5 mg daily")).toBe("Give [5] mg daily");
  expect(marked("毎日0.5mgを与える", "毎日5mgを与える")).toBe("毎日[0.5mg]を与える");
});
