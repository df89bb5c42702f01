import { expect, it } from "vitest";
import { batched } from "./batched";

it("calls made during a batch share the next one, and each gets its own result", async () => {
  const batches = [];
  let during;
  const double = batched(async (numbers) => {
    batches.push(numbers);
    during ??= [double(3), double(4)];
    return numbers.map((number) => number * 2);
  });

  expect(await Promise.all([double(1), double(2)])).toEqual([2, 4]);
  expect(await Promise.all(during)).toEqual([6, 8]);
  expect(batches.map(String)).toEqual(["1,2", "3,4"]);
});

it("a failed batch fails its own calls, and no later one", async () => {
  const echo = batched(async (words) => (words.includes("bad") ? Promise.reject(new Error("refused")) : words));
  await expect(echo("bad")).rejects.toThrow("refused");
  expect(await echo("good")).toBe("good");
});
