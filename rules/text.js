// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/** Drops case and accents, so that "Klitmøller" and "KLITMOLLER" compare equal. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter])
    .normalize('NFC');
}

/** The folded words of a text, in any script. */
export function foldedWords(text) {
  return foldText(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}
