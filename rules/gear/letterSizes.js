// Folded spellings of each clothing size. Longer phrases come before their parts.
const SPELLINGS = [
  ['3XL', 'xxxl|3xl'],
  ['XXL', 'xxl|2xl|xx[ -]?large'],
  ['XXS', 'xxs|2xs|xx[ -]?small'],
  ['XLT', 'xlt|xl tall'],
  ['XLS', 'xls|xl short'],
  ['XL', 'xl|(?:x|extra)[ -]?large'],
  ['XS', 'xs|(?:x|extra)[ -]?small'],
  ['ST', 'st|(?:s|small) tall'],
  ['MT', 'mt|(?:m|medium) tall'],
  ['MS', 'ms|(?:m|medium) short'],
  ['ML', 'ml|medium large'],
  ['LT', 'lt|(?:l|large) tall'],
  ['LS', 'ls|(?:l|large) short'],
  ['S', 's|small|klein|pequen[oa]'],
  ['M', 'm|med|medium|mittel|median[oa]'],
  ['L', 'l|large|grande'],
];
// European men's sizes; 94 to 106 are the tall cuts.
const NUMBERED = {
  46: 'XS',
  48: 'S',
  50: 'M',
  52: 'L',
  54: 'XL',
  56: 'XXL',
  94: 'ST',
  98: 'MT',
  102: 'LT',
  106: 'XLT',
};

// A letter after an apostrophe ("men's") or a body height ("1.80 m") is no size.
const LETTER = new RegExp(
  `(?:^|[^a-z0-9'])(?:${SPELLINGS.map(([, spellings]) => `(${spellings})`).join('|')})(?![a-z0-9'])`,
);
const BODY_HEIGHT = /\b[12][.,]\d\d ?m\b/g;
const JOINED_TO_THICKNESS = /(\d\/\d)(?!mm)([a-z])/g;
const NUMBER = /(?:^|[^a-z0-9.,])(\d{2,3})(?![a-z0-9]| ?(?:cm|kg|eur|€))/;

/** The clothing size in plain size text ("medium" is "M", "98" is "MT"), or null. */
export function readLetterSize(plain) {
  const match = plain
    .replace(BODY_HEIGHT, ' ')
    .replace(JOINED_TO_THICKNESS, '$1 $2')
    .match(LETTER);
  if (match) return SPELLINGS[match.slice(1).findIndex(Boolean)][0];
  return NUMBERED[plain.match(NUMBER)?.[1]] ?? null;
}
