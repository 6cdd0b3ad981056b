export const CONDITIONS = ['new', 'like_new', 'good', 'fair', 'for_parts'];

/** What buyers always ask, with the answers that a listing can give. */
export const FACTS = {
  barIncluded: ['yes', 'no'],
  finsIncluded: ['yes', 'no'],
  repairs: ['none', 'professional', 'home'],
  fit: ['men', 'women', 'unisex', 'kids'],
};

export const LETTER_SIZES = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL'];

/**
 * Cuts a measure into bands at the given edges. A band holds `min <= value < max`,
 * so there are no gaps: 10.5 belongs to "9–10".
 */
function bandsAt(prefix, measure, edges, suffix = '') {
  return [0, ...edges].map((min, index) => {
    const max = edges[index] ?? Infinity;
    const [name, range] = nameRange(min, max);
    return {
      id: `${prefix}-${name}`,
      label: range + suffix,
      measure,
      min,
      max,
    };
  });
}

function nameRange(min, max) {
  if (min === 0) return [`under-${max}`, `<${max}`];
  if (max === Infinity) return [`${min}-up`, `${min}+`];
  if (max - min === 1) return [`${min}`, `${min}–${min}.9`];
  return [`${min}-${max - 1}`, `${min}–${max - 1}`];
}

function letterBands(prefix) {
  return LETTER_SIZES.map(letter => ({
    id: `${prefix}-${letter.toLowerCase()}`,
    label: letter,
    measure: 'letter',
    letter,
  }));
}

const inUnit = (unit, sizes) => sizes.map(size => `${size} ${unit}`);
const COMMON_LETTERS = LETTER_SIZES.slice(1);

/**
 * Everything that differs between kinds of gear. `measures` gives the ways a size can be stated,
 * with the believable range of each; `main` is in `unit`. `withoutUnit` says which measure a
 * bare number is where the ranges overlap. `titleWords` (folded) name the category
 * or one of its sub-types in a title. The post form offers any `commonSizes` as chips.
 * A category also needs its icon in app/constants/gearLooks.js, and its texts under `gear`.
 */
export const CATALOGUE = {
  kite: {
    subtypes: ['inflatable', 'foil_kite', 'trainer'],
    unit: 'm²',
    sizeExample: '9 m²',
    commonSizes: inUnit('m²', [6, 7, 8, 9, 10, 11, 12, 13, 14]),
    measures: { main: [1, 25] },
    sizeBands: bandsAt('kite', 'main', [5, 7, 9, 11, 13]),
    facts: ['barIncluded', 'repairs'],
    titleWords: {
      any: 'kite, kites, cometa, cometas, aile, aile de kite, pipa, schirm, kiteschirm, aquilone',
      inflatable: 'tubekite, tube kite, lei',
      foil_kite: 'foil kite, foilkite, softkite, matte, aile a caissons',
      trainer: 'trainer kite, trainerkite, lenkmatte',
    },
  },
  board: {
    subtypes: ['twin_tip', 'surfboard', 'foil_board'],
    unit: 'cm',
    sizeExample: '138 × 41',
    measures: { main: [70, 330], litres: [5, 260] },
    // Foil boards are chosen by volume, so from here up their length gives no band.
    bandedFrom: { litres: 45 },
    withoutUnit: { main: [116, 240], litres: [20, 115] },
    sizeBands: [
      ...bandsAt('board', 'main', [130, 135, 140, 145, 160]),
      ...bandsAt('litres', 'litres', [50, 70, 90, 110], ' L'),
    ],
    facts: ['finsIncluded', 'repairs'],
    titleWords: {
      any: 'board, boards, kiteboard, kite board, tabla, tabla de kite, planche, planche de kite, prancha, brett, tavola',
      twin_tip: 'twin tip, twintip, bidireccional',
      surfboard: 'surfboard, surf board, directional, waveboard, surfkite',
      foil_board:
        'foil board, foilboard, wing board, wingboard, wingfoil board, wing foil board, wingfoilboard, tabla de foil, tabla de wing, planche de foil, planche de wing',
    },
  },
  wing: {
    subtypes: ['inflatable_wing', 'parawing'],
    unit: 'm²',
    sizeExample: '4.5 m²',
    commonSizes: inUnit('m²', [3, 3.5, 4, 4.5, 5, 5.5, 6, 7]),
    measures: { main: [1, 10] },
    sizeBands: bandsAt('wing', 'main', [3, 4, 5, 6, 7]),
    facts: ['repairs'],
    titleWords: {
      any: 'wing, wings, foil wing, foilwing, ala, aile de wing',
      parawing: 'parawing, para wing',
    },
  },
  foil: {
    subtypes: ['complete_foil', 'front_wing', 'mast', 'stabiliser', 'fuselage'],
    unit: 'cm²',
    sizeExample: '1500 cm²',
    measures: { main: [130, 3500], mastCm: [35, 125] },
    sizeBands: [
      ...bandsAt('foil', 'main', [800, 1100, 1400, 1800]),
      ...bandsAt('mast', 'mastCm', [70, 80, 90], ' cm'),
    ],
    facts: ['repairs'],
    titleWords: {
      any: 'foil, foils, hydrofoil, kitefoil, kite foil',
      complete_foil:
        'complete foil, foil complete, foil set, foilset, foil komplett, foil completo, foil complet',
      front_wing:
        'front wing, frontwing, frontflugel, ala delantera, aile avant',
      mast: 'mast, mastil, mat',
      stabiliser:
        'stabiliser, stabilizer, stab, rear wing, back wing, estabilizador',
      fuselage: 'fuselage, fuselaje',
    },
  },
  bar: {
    subtypes: ['four_line', 'five_line'],
    unit: 'cm',
    sizeExample: '52 cm',
    measures: { main: [35, 70] },
    sizeBands: bandsAt('bar', 'main', [45, 50, 55]),
    facts: ['repairs'],
    titleWords: {
      any: 'bar, bars, kitebar, kite bar, barra, barre, barra de kite, barre de kite',
      four_line: '4 line bar, 4 leiner bar',
      five_line: '5 line bar, 5 leiner bar',
    },
  },
  harness: {
    subtypes: ['waist', 'seat', 'wing_harness'],
    unit: null,
    sizeExample: 'M',
    commonSizes: COMMON_LETTERS,
    measures: { letter: LETTER_SIZES },
    sizeBands: letterBands('harness'),
    facts: ['fit'],
    titleWords: {
      any: 'harness, harnesses, kite harness, trapez, kitetrapez, kite trapez, arnes, harnais, trapezio',
      waist: 'waist harness, hufttrapez, arnes de cintura, harnais ceinture',
      seat: 'seat harness, sitztrapez, arnes de asiento, harnais culotte',
      wing_harness: 'wing harness, wingtrapez, wing trapez',
    },
  },
  wetsuit: {
    subtypes: ['full_suit', 'shorty', 'drysuit', 'neoprene_top'],
    unit: null,
    sizeExample: '5/4 M',
    commonSizes: COMMON_LETTERS,
    measures: { letter: LETTER_SIZES, thickness: [0.5, 7] },
    sizeBands: letterBands('wetsuit'),
    facts: ['fit', 'repairs'],
    titleWords: {
      any: 'wetsuit, wetsuits, wet suit, neopren, neoprenanzug, neopreno, combinaison',
      full_suit: 'fullsuit, full suit, steamer',
      shorty: 'shorty, shortie, springsuit',
      drysuit: 'drysuit, dry suit, trockenanzug',
      neoprene_top: 'neoprene top, neo top',
    },
  },
  accessory: {
    subtypes: [
      'pump',
      'bag',
      'helmet',
      'vest',
      'leash',
      'bindings',
      'spare_part',
    ],
    unit: null,
    sizeExample: 'M',
    measures: {},
    sizeBands: [],
    facts: [],
    titleWords: {
      pump: 'pump, kite pump, pumpe, kitepumpe, hinchador, bomba, pompe',
      bag: 'bag, boardbag, board bag, kite bag, kitebag, golfbag, tasche, funda, housse',
      helmet: 'helmet, helm, casco, casque',
      vest: 'vest, weste, prallschutzweste, chaleco, gilet',
      leash: 'leash, kite leash, wing leash, board leash',
      bindings: 'bindings, bindung, footstraps, straps, pads',
      spare_part: 'bladder, spreader bar, chicken loop, fins, finnen',
    },
  },
};

export const CATEGORIES = Object.keys(CATALOGUE);
