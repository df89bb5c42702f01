import { expect, test } from "vitest";
import { isDeleteWord, signOutWarning } from "./leaving";

test.each(["DELETE", "delete", " Delete ", "d e l e t e", "ＤＥＬＥＴＥ"])("%j confirms a deletion", (typed) => {
  expect(isDeleteWord(typed)).toBe(true);
});

test.each(["", "delet", "don't delete"])("%j does not", (typed) => {
  expect(isDeleteWord(typed)).toBe(false);
});

test("the sign-out warning names each thing that would be lost, and nothing else", () => {
  expect(signOutWarning({ role: "owner", unsentCount: 0, isInCall: false })).toBe(
    "Reminders will stop on this device until you sign in again.",
  );
  expect(signOutWarning({ role: "owner", unsentCount: 2, isInCall: true })).toMatch(
    /^2 changes have not reached the server.*consultation will end.*Reminders will stop/,
  );
  expect(signOutWarning({ role: "vet", unsentCount: 0, isInCall: false })).not.toContain("Reminders");
});
