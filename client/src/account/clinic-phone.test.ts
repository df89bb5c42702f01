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
  ["555 0123 ext 4", "tel:5550123,4"],
  ["(555) 555-0123, Ext. 204", "tel:5555550123,204"],
  ["555-0123x12", "tel:5550123,12"],
  ["555 0123 (extension 7)", "tel:5550123,7"],
  ["555 0123,,9#", "tel:5550123,9"],
])("%j dials %s", (typed, url) => {
  expect(telephoneUrl(clinicPhoneField.parse(typed))).toBe(url);
});

test.each(["12", "call Ann", "555 0123 ext", "1".repeat(21)])("%j is refused", (typed) => {
  expect(clinicPhoneField.safeParse(typed).success).toBe(false);
});
