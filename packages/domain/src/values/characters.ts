const DIGIT = /\p{Nd}/u;

/** Unicode encodes every script's digits as runs of ten that start at zero. */
function asciiDigit(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((point - zero) % 10);
}

/** Most text is, and then needs none of the slow Unicode passes. */
export function isAscii(text: string): boolean {
  return !/[^ -~]/.test(text);
}

/** Undoes what keyboards and chat apps add: wide forms, invisible marks, dashes and local digits. */
export function plainCharacters(text: string): string {
  const plain = isAscii(text)
    ? text
    : text
        .normalize("NFKC")
        .replace(/\p{Cf}/gu, "")
        .replace(/[\p{Pd}\u2212]/gu, "-")
        .replace(/(?![0-9])\p{Nd}/gu, asciiDigit);
  return plain.replace(/\s{2,}|[^\S ]/g, " ").trim();
}
