import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CATALOGUE, CATEGORIES } from './catalogue.js';
import { isNearSize, readSize } from './readSize.js';

const SEEDED = { seed: 7, numRuns: 1000 };

const SIZES = [
  [
    'kite',
    ['9', '9m', '9 m²', '9qm', '9M2', '9.0', '9 sqm', '9er', '٩'],
    { main: 9, band: 'kite-9-10', label: '9 m²' },
  ],
  [
    'kite',
    ['10.5', '10,5 m'],
    { main: 10.5, band: 'kite-9-10', label: '10.5 m²' },
  ],
  ['kite', ['13,5'], { main: 13.5, band: 'kite-13-up', label: '13.5 m²' }],
  [
    'kite',
    ['9-10m', '9 bis 10 qm', '9–10'],
    { main: 9, band: 'kite-9-10', label: '9–10 m²' },
  ],
  ['wing', ['4.5m', '4,5'], { main: 4.5, band: 'wing-4', label: '4.5 m²' }],
  [
    'board',
    ['138x41', '138 × 41 cm', '138*41', '138/41'],
    { main: 138, band: 'board-135-139', label: '138 × 41' },
  ],
  [
    'board',
    ['138', '138cm', '1,38 m'],
    { main: 138, band: 'board-135-139', label: '138 cm' },
  ],
  [
    'board',
    [`5'4"`, '5’4”', `5'4`, '5ft 4in', '5´4', `5'4" x 18 1/2"`],
    { main: 163, band: 'board-160-up', label: `5'4"` },
  ],
  [
    'board',
    ['95L', '95 litres', '95 Liter', '95'],
    { main: null, litres: 95, band: 'litres-90-109', label: '95 L' },
  ],
  [
    'board',
    [`5'4" 95L`],
    { main: 163, litres: 95, band: 'litres-90-109', label: `5'4" · 95 L` },
  ],
  [
    'board',
    [`5'4" 24L`],
    { main: 163, litres: 24, band: 'board-160-up', label: `5'4" · 24 L` },
  ],
  [
    'foil',
    ['1500cm2', '1500', '1.500 cm²'],
    { main: 1500, band: 'foil-1400-1799', label: '1500 cm²' },
  ],
  [
    'foil',
    ['82cm mast', 'Mast 82', '82', '820mm mast'],
    { main: null, mastCm: 82, band: 'mast-80-89', label: '82 cm' },
  ],
  [
    'foil',
    ['1500 / 82'],
    {
      main: 1500,
      mastCm: 82,
      band: 'foil-1400-1799',
      label: '1500 cm² · 82 cm',
    },
  ],
  [
    'bar',
    ['52cm', '52', '52 cm, 22m lines'],
    { main: 52, band: 'bar-50-54', label: '52 cm' },
  ],
  [
    'wetsuit',
    ['5/4 MT', '5/4mm medium tall', 'MT 5/4', '5/4MT', '5/4 Gr. 98'],
    {
      main: null,
      thickness: '5/4',
      letter: 'MT',
      band: 'wetsuit-m',
      label: '5/4 mm MT',
    },
  ],
  [
    'wetsuit',
    ['3mm'],
    { main: null, thickness: '3', band: null, label: '3 mm' },
  ],
  [
    'harness',
    ['medium', 'm', "men's M", '50'],
    { main: null, letter: 'M', band: 'harness-m', label: 'M' },
  ],
  [
    'harness',
    ['2XL', 'xx-large'],
    { main: null, letter: 'XXL', band: 'harness-xxl', label: 'XXL' },
  ],
  ['kite', ['', null, 'big', 'XR7', '2021', '0', '138x41'], null],
  ['bar', ['22m'], null],
  ['wetsuit', ['fits 1.80 m'], null],
  ['accessory', ['145 cm'], null],
];

test('sizes are read as riders type them', () => {
  for (const [category, texts, expected] of SIZES) {
    for (const text of texts)
      assert.deepEqual(
        readSize(category, text),
        expected,
        `${category} ${text}`,
      );
  }
});

test('a label reads back as the same size', () => {
  for (const [category, , size] of SIZES) {
    if (size) assert.deepEqual(readSize(category, size.label), size);
  }
});

test('every believable size is in exactly one band', () => {
  for (const [category, { unit, measures, sizeBands }] of Object.entries(
    CATALOGUE,
  )) {
    if (!unit) continue;
    for (let size = measures.main[0]; size <= measures.main[1]; size += 0.5) {
      const holding = sizeBands.filter(
        ({ measure, min, max }) =>
          measure === 'main' && min <= size && size < max,
      );
      assert.deepEqual(
        holding.map(band => band.id),
        [readSize(category, `${size} ${unit}`).band],
      );
    }
  }
});

test('any text gives nothing, or a size that is believable and near itself', () => {
  const pieces = fc.constantFrom(
    ...`0145 9.,x/'-"`,
    'm',
    'cm',
    'l',
    '138',
    'mast',
    'xl',
  );
  const text = fc.oneof(
    fc.string({ unit: pieces }),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...CATEGORIES), text, (category, typed) => {
      const size = readSize(category, typed);
      assert.ok(isNearSize(category, typed, typed));
      if (!size || size.main === null) return;
      const [least, most] = CATALOGUE[category].measures.main;
      assert.ok(size.main >= least && size.main <= most && size.band);
    }),
    SEEDED,
  );
});

test('an offer is near a wanted size when it would do the same job', () => {
  const cases = [
    ['kite', '9m', ['8', '9 qm', '10', '', 'unknown'], ['7', '12']],
    ['kite', '7-12', ['7', '10', '13'], ['5', '15']],
    ['kite', '7', ['6', '8'], ['5', '9']],
    ['wing', '5', ['4.5', '5.5'], ['4', '6']],
    ['board', '138x41', ['136', '141x42'], ['130', `5'4"`, '95L']],
    ['board', '95L', [`5'4" 90L`], ['60L', '138x41']],
    ['foil', '1500', ['1400 cm²'], ['900', '82cm mast']],
    ['wetsuit', '5/4 M', ['4/3 MT', 'medium', '5/4'], ['5/4 L']],
    ['kite', '', ['12'], []],
  ];
  for (const [category, wanted, near, far] of cases) {
    for (const offer of [...near, ...far]) {
      assert.equal(
        isNearSize(category, wanted, offer),
        near.includes(offer),
        `${wanted} / ${offer}`,
      );
    }
  }
});
