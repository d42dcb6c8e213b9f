// Arabic, Persian, Devanagari and Bengali digits, and their zeros from the highest down.
const OTHER_DIGIT = /[٠-٩۰-۹०-९০-৯]/g;
const OTHER_ZEROS = ['০', '०', '۰', '٠'];

const SAME_CHARACTERS: readonly (readonly [RegExp, string])[] = [
  [/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufe0f\ufeff]/g, ''],
  [/[\r\v\f\u0085\u2028\u2029]/g, '\n'],
  [/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g, ' '],
  [/[‘’ʼ٬]/g, "'"],
  [/[\u2010-\u2015−﹣]/g, '-'],
  [/[×·⋅∙✕✖∗]/g, '*'],
  [/[÷∕]/g, '/'],
];

function latinDigit(digit: string): string {
  const zero = OTHER_ZEROS.find((candidate) => candidate <= digit)!;
  return String(digit.charCodeAt(0) - zero.charCodeAt(0));
}

/** Gives every digit, space and sign one form, and drops the characters that cannot be seen. */
export function withPlainCharacters(text: string): string {
  // Only full-width forms are normalised: normalising everything would read ² as 2.
  const narrow = text.replace(/[！-～￠-￦]/g, (wide) => wide.normalize('NFKC'));
  return SAME_CHARACTERS.reduce(
    (plain, [pattern, character]) => plain.replace(pattern, character),
    narrow.replace(OTHER_DIGIT, latinDigit)
  );
}
