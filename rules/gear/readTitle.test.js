import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MODELS } from './brandLookup.js';
import { CATALOGUE, FACTS } from './catalogue.js';
import { readSize } from './readSize.js';
import { readTitle } from './readTitle.js';

const read = (title, category) => readTitle(title, { category, year: 2026 });

// Each row is a title, then its category, brand, model, size and year.
function checkTitles(rows) {
  for (const [title, expected] of rows) {
    const { category, brand, model, size, year } = read(title);
    assert.equal(
      [category, brand, model, size, year]
        .map(value => value ?? '-')
        .join(', '),
      expected,
      title,
    );
  }
}

test('titles are read in the ways that riders write them', () => {
  checkTitles([
    ['Core XR7 9qm inkl. Sensor 3 Bar', 'kite, Core, XR7, 9 m², -'],
    ['2022 Evo SLS 12m kite only', 'kite, Duotone, Evo SLS, 12 m², 2022'],
    ['Core XR7 9qm 2021', 'kite, Core, XR7, 9 m², 2021'],
    ['XR7 9', 'kite, Core, XR7, 9 m², -'],
    ['Evo 9', 'kite, Duotone, Evo, 9 m², -'],
    ['Core XR 7m', 'kite, Core, XR, 7 m², -'],
    ['Core Nexus 2 10', 'kite, Core, Nexus 2, 10 m², -'],
    ['Core XR7 mit Bar 9qm', 'kite, Core, XR7, 9 m², -'],
    ['Core XR7 9m 2021 with 2023 bar', 'kite, Core, XR7, 9 m², 2021'],
    ['North Rebel 2017 10m', 'kite, North, Rebel, 10 m², 2017'],
    ['Rebel 9m 2016', 'kite, North, Rebel, 9 m², 2016'],
    ["North Orbit 9m '23 w/ bar", 'kite, North, Orbit, 9 m², 2023'],
    ['fone bandit 9 m² 2000€', 'kite, F-One, Bandit, 9 m², -'],
    ['Evo 9m 2020/21', 'kite, Duotone, Evo, 9 m², 2020'],
    ['Duotone Evo 12 22m lines', 'kite, Duotone, Evo, 12 m², -'],
    [
      'Cometa Cabrinha Switchblade 12m con barra 2020',
      'kite, Cabrinha, Switchblade, 12 m², 2020',
    ],
    ['Vends aile F-One Bandit 9m nue', 'kite, F-One, Bandit, 9 m², -'],
    ['Кайт Duotone Evo 9м', 'kite, Duotone, Evo, 9 m², -'],
    ['Suche Kite 9-10qm', 'kite, -, -, 9–10 m², -'],
    ['Looking for a 9m kite', 'kite, -, -, 9 m², -'],
    ['F-ONE Strike V3 4,5m', 'wing, F-One, Strike, 4.5 m², -'],
    ['Duotone Unit 5.0 wing foil', 'wing, Duotone, Unit, 5 m², -'],
    ['North Atmos 138x41', 'board, North, Atmos, 138 × 41, -'],
    ['Duotone Jaime 2022 136', 'board, Duotone, Jaime, 136 cm, 2022'],
    [
      'Planche de kite Nobile NHP 136x41 avec ailerons',
      'board, Nobile, NHP, 136 × 41, -',
    ],
    ['Fanatic Sky Wing 5\'4" 95L', 'board, Fanatic, Sky Wing, 5\'4" · 95 L, -'],
    ['138x41', 'board, -, -, 138 × 41, -'],
    ['Armstrong HA 1125 front wing', 'foil, Armstrong, HA, 1125 cm², -'],
    ['Axis 82cm mast', 'foil, Axis, -, 82 cm, -'],
    ['Gong foil 2000 2022', 'foil, Gong, -, 2000 cm², 2022'],
    ['Core Sensor 3 Bar 52cm', 'bar, Core, Sensor 3, 52 cm, -'],
    ['Duotone Click Bar 22m 2021', 'bar, Duotone, Click Bar, -, 2021'],
    ['Mystic Majestic Trapez Gr. M', 'harness, Mystic, Majestic, M, -'],
    ['Arnés Manera Exo talla L', 'harness, Manera, Exo, L, -'],
    [
      'ION Seek Core 5/4 Neoprenanzug 98',
      'wetsuit, ION, Seek Core, 5/4 mm MT, -',
    ],
    [
      "O'Neill Hyperfreak 4/3 women's M",
      "wetsuit, O'Neill, Hyperfreak, 4/3 mm M, -",
    ],
    ['Kite pump', 'accessory, -, -, -, -'],
  ]);
});

test('what is in doubt is left out', () => {
  checkTitles([
    ['Duotone Evo 7 9 12', 'kite, Duotone, Evo, -, -'],
    ['Duotone Evo 2022 used 10 times', 'kite, Duotone, Evo, -, 2022'],
    ['Duotone Evo 2031', 'kite, Duotone, Evo, -, -'],
    ['Mystic Majestic L', '-, Mystic, Majestic, -, -'],
    ['Best kite ever 12m', 'kite, -, -, 12 m², -'],
    ['North Sea kite', 'kite, -, -, -, -'],
    ['Bag for Duotone Evo 9m', 'accessory, -, -, -, -'],
    ['Acme Rebel 9m', '-, -, -, -, -'],
    ['Wing foil set', '-, -, -, -, -'],
  ]);
});

test('a title gives its facts', () => {
  const cases = [
    ['Core XR7 9qm inkl. Sensor 3 Bar', { barIncluded: 'yes' }],
    ['Rebel SLS 9m + Click Bar', { barIncluded: 'yes' }],
    ['Evo 12m kite only', { barIncluded: 'no' }],
    [
      'Evo 12m ohne Bar, keine Reparaturen',
      { barIncluded: 'no', repairs: 'none' },
    ],
    ['Evo 12m with bag but no bar', { barIncluded: 'no' }],
    ['Evo 12m, bar not included', { barIncluded: 'no' }],
    ['Evo 12m professionally repaired', { repairs: 'professional' }],
    ['Evo 12m + bar optional', undefined],
    ['Tabla North Atmos sin quillas', { finsIncluded: 'no' }],
    ['Neoprenanzug Damen 5/4', { fit: 'women' }],
  ];
  for (const [title, facts] of cases)
    assert.deepEqual(read(title).facts, facts, title);
});

test('a model or a word gives the sub-type, and the chosen category settles doubt', () => {
  assert.equal(read('Flysurfer Soul 2 15m').subtype, 'foil_kite');
  assert.equal(read('Twintip 138 x 41').subtype, 'twin_tip');
  assert.deepEqual(read('Mystic Majestic L', 'harness'), {
    category: 'harness',
    subtype: 'waist',
    brand: 'Mystic',
    model: 'Majestic',
    size: 'L',
  });
});

test('every known model is found after its brand, with its size and year', () => {
  for (const { brand, model, category } of MODELS) {
    const { sizeExample } = CATALOGUE[category];
    const title = `${brand} ${model} ${sizeExample} 2023`;
    const found = read(title, category);
    assert.deepEqual(
      [found.brand, found.model, found.size, found.year],
      [brand, model, readSize(category, sizeExample)?.label, 2023],
      title,
    );
  }
});

test('any title gives only values that the form accepts', () => {
  const words = fc.constantFrom(
    ...`core xr7 north rebel mystic star kite bar wing foil board with no + 9 9m 5/4 M 138x41 1994 2021 2040 '22 € fins damen`.split(
      ' ',
    ),
  );
  const titles = fc.oneof(
    fc.array(words).map(list => list.join(' ')),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(titles, title => {
      const { category, subtype, size, year, facts = {} } = read(title);
      if (subtype) assert.ok(CATALOGUE[category].subtypes.includes(subtype));
      if (size) assert.equal(readSize(category, size).label, size);
      if (year) assert.ok(year >= 1995 && year <= 2027);
      for (const [name, value] of Object.entries(facts)) {
        assert.ok(
          CATALOGUE[category].facts.includes(name) &&
            FACTS[name].includes(value),
        );
      }
    }),
    { seed: 7, numRuns: 1000 },
  );
});
