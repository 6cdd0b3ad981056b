const DIGIT = /\p{Nd}/u;

/** Rewrites the digits of any script, and the Arabic separators, as 0–9, "." and "'". */
export function withLatinDigits(text) {
  return text
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, "'");
}

// Unicode lays out every script's digits in a run from zero to nine.
function digitValue(digit) {
  const point = digit.codePointAt(0);
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (point - zero) % 10;
}
