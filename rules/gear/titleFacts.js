const WITH = String.raw`(?:\b(?:inkl|incl|including|includes|inklusive|with|w/|mit|und|and|plus|con|com|y|avec|et|met)\b\.?|w/|[+&])`;
const WITHOUT = String.raw`(?:\b(?:no|without|ohne|keine?|sin|sem|sans|senza|zonder|excl|exkl)\b\.?|w/o)`;
const BAR = '(?:(?:kite|click|trust)?bar|barra|barre)';
const FINS = '(?:fins|finnen|quillas|aletas|ailerons)';
const REPAIRS = '(?:repairs?|reparatur(?:en)?|reparacion(?:es)?|reparations?)';
const REPAIRED = '(?:repaired|repariert|reparad[oa]|reparee?)';
const INCLUDED =
  '(?:included|incl|inklusive|inkl|dabei|incluidas?|inclus(?:e|es)?)';

const anyOf = (...sources) => new RegExp(sources.join('|'));
const without = part => [
  String.raw`${WITHOUT} ?${part}\b`,
  String.raw`\b${part} (?:not|nicht|no|non) ${INCLUDED}\b`,
];
// A few words may come between, as in "inkl. Sensor 3 Bar".
const including = part => [
  String.raw`${WITH} ?(?:[a-z0-9.,+-]{1,15} ){0,4}${part}\b`,
  String.raw`\b${part} ${INCLUDED}\b`,
];

// For each fact, the first phrase that matches gives the answer.
const PHRASES = {
  barIncluded: [
    [
      'no',
      anyOf(
        ...without(BAR),
        String.raw`\b(?:kite ?only|only kite|nur (?:der )?(?:kite|schirm)|solo (?:la )?cometa|aile seule|nue)\b`,
      ),
    ],
    // A bar that is only on offer is not included.
    [
      undefined,
      anyOf(
        String.raw`\b(?:optional|opcional|option|extra|aufpreis|separate(?:ly)?)\b`,
      ),
    ],
    [
      'yes',
      anyOf(
        ...including(BAR),
        String.raw`\b(?:complete|komplett|complet[ao])\b`,
      ),
    ],
  ],
  finsIncluded: [
    ['no', anyOf(...without(FINS))],
    ['yes', anyOf(...including(FINS))],
  ],
  repairs: [
    [
      'none',
      anyOf(
        String.raw`${WITHOUT} ${REPAIRS}\b`,
        String.raw`\b(?:never|not|nie|nicht|nunca|jamais) ${REPAIRED}\b`,
        String.raw`\b(?:unrepaired|unrepariert|reparaturfrei)\b`,
      ),
    ],
    [
      'professional',
      anyOf(
        String.raw`\b(?:pro|profi|professional(?:ly)?|professionelle?|fachmannisch) (?:${REPAIRED}|${REPAIRS})\b`,
        String.raw`\b(?:${REPAIRED}|${REPAIRS}) (?:professionally|profesional(?:mente)?|pro|professionnelle)\b`,
      ),
    ],
  ],
  fit: [
    ['unisex', /\bunisex\b/],
    ['kids', /\b(?:kids?|junior|youth|kinder|ninos?|enfant)\b/],
    ['women', /\b(?:wom[ae]n'?s?|ladies|damen|mujer|femme)\b/],
    ['men', /\b(?:men'?s?|herren|hombre|homme)\b/],
  ],
};

/** The answers that a folded title gives to the named facts. */
export function readTitleFacts(plain, names) {
  const answers = names.map(name => [
    name,
    PHRASES[name]?.find(([, phrase]) => phrase.test(plain))?.[0],
  ]);
  return Object.fromEntries(answers.filter(([, answer]) => answer));
}
