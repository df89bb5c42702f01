import { expect, test } from "vitest";
import { clinicPhoneField, telephoneUrl } from "./clinic-phone";

test.each([
  [" 020 7946 0123 ", "tel:02079460123"],
  ["(555) 555-0123", "tel:5555550123"],
  ["+44 (0)20 7946 0123", "tel:+442079460123"],
  ["(+44) (0)20 7946 0123", "tel:+442079460123"],
  ["\u202a+1 555‑555‑0123\u202c", "tel:+15555550123"],
  ["٠٢٠٧٩٤٦٠١٢٣", "tel:02079460123"],
  ["＋８１　３－１２３４", "tel:+8131234"],
])("%j dials %s", (typed, url) => {
  expect(telephoneUrl(clinicPhoneField.parse(typed))).toBe(url);
});

test.each(["12", "call Ann", "555 0123 ext 4", "1".repeat(21)])("%j is refused", (typed) => {
  expect(clinicPhoneField.safeParse(typed).success).toBe(false);
});
