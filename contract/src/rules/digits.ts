const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGIT = /(?![0-9])\p{Nd}/gu;

/** Unicode lays out each script's digits as ten in a row, from zero. Some rows touch. */
function valueOf(digit: string): number {
  const codePoint = digit.codePointAt(0)!;
  let first = codePoint;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return (codePoint - first) % 10;
}

/** Writes the digits of any script as 0 to 9, and leaves the rest alone. */
export function plainDigits(text: string): string {
  return text.replace(FOREIGN_DIGIT, (digit) => String(valueOf(digit)));
}
