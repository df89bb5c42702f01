const DIGIT = /\p{Nd}/u;

// Unicode lays out every script's digits in runs of ten, from zero.
function digitValue(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let start = codePoint;
  while (DIGIT.test(String.fromCodePoint(start - 1))) start -= 1;
  return String((codePoint - start) % 10);
}

/** Typed text with ASCII digits and separators, and without the direction marks that keyboards add. */
export function withPlainDigits(text: string): string {
  return text
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/\p{Cf}/gu, "")
    .replace(/[٫．。]/g, ".")
    .replace(/[،，]/g, ",")
    .trim();
}

export type ParsedNumber = { value: number } | { problem: string };

/** Reads `4.5` and `4,5` in any script. `1,234` could be one and a bit or over a thousand, so it is not guessed. */
export function parseDecimal(text: string): ParsedNumber {
  const plain = withPlainDigits(text);
  if (/^[1-9]\d{0,2},\d{3}$/.test(plain)) {
    return { problem: `The comma could mean thousands: type ${plain.replace(",", ".")} or ${plain.replace(",", "")}` };
  }
  if (!/^(\d+([.,]\d*)?|[.,]\d+)$/.test(plain)) return { problem: "Enter a number, like 4.5" };
  return { value: Number(plain.replace(",", ".")) };
}
