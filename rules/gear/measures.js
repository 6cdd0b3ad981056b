const NUMBER = String.raw`\d{1,4}(?:[.,]\d{1,3})?`;
const AMOUNT = `(${NUMBER})(?: ?(?:-|to|bis|a) ?(${NUMBER}))?`;
const BOARD_WIDTH = String.raw`(?: ?x ?\d{2}(?:[.,]\d{1,2})?(?: \d/\d{1,2})?"?(?: ?x ?\d(?:[.,]\d{1,2})?(?: \d/\d{1,2})?"?)?)?`;
const MAST = '(?:mast|mastil|mat|mastro)';
const CM_PER_INCH = 2.54;

// A measure never starts or ends inside a word or number, so "XR7" holds none.
const pattern = source =>
  new RegExp(`(^|[^a-z0-9.,]|\\D[.,])(?:${source})(?![a-z0-9]|[.,]\\d)`, 'g');

// Three digits after the mark are thousands, as in "1.500 cm²".
const toNumber = text =>
  Number(text.replace(/[.,](?=\d{3})/, '').replace(',', '.'));

function amounts(unit, scale = number => number) {
  return (from, to) => {
    const value = scale(toNumber(from));
    const upTo = to ? scale(toNumber(to)) : value;
    return upTo > value
      ? { value, upTo, label: `${value}–${upTo} ${unit}` }
      : { value, label: `${value} ${unit}` };
  };
}

function feetAndInches(feet, inches = '0') {
  if (toNumber(inches) >= 12) return null;
  const value = Math.round(
    (Number(feet) * 12 + toNumber(inches)) * CM_PER_INCH,
  );
  return { value, label: `${feet}'${toNumber(inches)}"` };
}

function lengthByWidth(length, width) {
  return {
    value: toNumber(length),
    label: `${toNumber(length)} × ${toNumber(width)}`,
  };
}

function thickness(...layers) {
  const stated = layers.filter(Boolean).map(toNumber);
  if (stated[1] > stated[0]) return null;
  return {
    value: stated[0],
    text: stated.join('/'),
    label: `${stated.join('/')} mm`,
  };
}

const LAYER = String.raw`(\d(?:[.,]5)?)`;
const inches = power => number => Math.round(number * CM_PER_INCH ** power);

// How each measure is written with its unit, clearest first. Main measures go by their unit.
const NOTATIONS = {
  'm²': [
    [
      pattern(
        `${AMOUNT} ?(?:m ?\\^2|m2|qm|sq\\.? ?m|mq|mts?|m|м2?|met(?:er|re|ro)s?|er)`,
      ),
      amounts('m²'),
    ],
  ],
  cm: [
    [
      pattern(String.raw`(\d{3})(?: ?cm)? ?[x/] ?(\d{2}(?:[.,]\d)?)(?: ?cm)?`),
      lengthByWidth,
    ],
    [
      pattern(
        String.raw`(\d{1,2}) ?(?:'|"|ft|feet) ?(?:(\d{1,2}(?:[.,]5)?) ?(?:"|''|'|in)?)?${BOARD_WIDTH}`,
      ),
      feetAndInches,
    ],
    [pattern(`${AMOUNT} ?(?:cms?|см|er)`), amounts('cm')],
    [
      pattern(String.raw`(1[.,]\d\d) ?m`),
      amounts('cm', metres => Math.round(metres * 100)),
    ],
    [pattern(`${AMOUNT} ?(?:"|in|inch)`), amounts('cm', inches(1))],
  ],
  'cm²': [
    [pattern(`${AMOUNT} ?(?:cm ?\\^2|cm2|qcm|sq\\.? ?cm|см2)`), amounts('cm²')],
    [pattern(`${AMOUNT} ?(?:in2|sq\\.? ?in)`), amounts('cm²', inches(2))],
  ],
  litres: [
    [
      pattern(`${AMOUNT} ?(?:l|lt|ltrs?|lts|л|lit(?:er|re|ro)s?)`),
      amounts('L'),
    ],
  ],
  mastCm: [
    [pattern(`${AMOUNT} ?(?:cm|см)`), amounts('cm')],
    [pattern(`${AMOUNT}(?:er)? ?${MAST}`), amounts('cm')],
    [pattern(`${MAST}:? ?${AMOUNT}`), amounts('cm')],
    [pattern(String.raw`(\d{3,4}) ?mm ${MAST}`), amounts('cm', mm => mm / 10)],
  ],
  thickness: [
    [
      pattern(
        `${LAYER} ?[/x-] ?${LAYER}(?: ?[/x-] ?${LAYER})?(?: ?mm|(x{0,2}[sml]t?))?`,
      ),
      (a, b, c) => thickness(a, b, c),
    ],
    [pattern(String.raw`([3-6])[.,]([2-4])(?: ?mm)?`), thickness],
    [pattern(`${LAYER} ?mm`), thickness],
  ],
};
// A number followed by one of these measures something else.
const OTHER_UNIT =
  '(?! ?(?:[€$£%"\']|(?:eur|euros?|kg|mm|cm|m|l|lines?|leiner|struts?|sessions?|times|mal|veces|fois|days?|tage|months?|monate|seasons?|years?|jahre?)\\b))';
const BARE_NUMBER = pattern(AMOUNT + OTHER_UNIT);
const BARE_UNITS = { litres: 'L', mastCm: 'cm' };

/**
 * The measures of one category that plain size text states, as `{measure, value, upTo?, label}`.
 * A number without a unit counts only where it is believable for that gear, and is marked `isBare`.
 * The first of several values counts, and is marked `hasRival`.
 */
export function findMeasures(gear, plain) {
  const measures = Object.keys(gear.measures).filter(
    measure => measure !== 'letter',
  );
  const found = new Map();
  let rest = plain;

  function take(
    measure,
    expression,
    read,
    [least, most] = gear.measures[measure],
  ) {
    rest = rest.replace(expression, (whole, lead, ...groups) => {
      const reading = read(...groups.slice(0, -2));
      if (!reading || reading.value < least || reading.value > most)
        return whole;
      const { text, ...stated } = reading;
      const value = text ?? stated.value;
      const isBare = expression === BARE_NUMBER;
      const first = found.get(measure);
      if (!first) found.set(measure, { measure, ...stated, value, isBare });
      else if (first.isBare === isBare && first.value !== value)
        first.hasRival = true;
      return `${lead};`;
    });
  }

  for (const measure of measures) {
    for (const [expression, read] of NOTATIONS[
      measure === 'main' ? gear.unit : measure
    ]) {
      take(measure, expression, read);
    }
  }
  for (const measure of measures) {
    const unit = measure === 'main' ? gear.unit : BARE_UNITS[measure];
    if (unit)
      take(measure, BARE_NUMBER, amounts(unit), gear.withoutUnit?.[measure]);
  }
  return measures
    .filter(measure => found.has(measure))
    .map(measure => found.get(measure));
}
