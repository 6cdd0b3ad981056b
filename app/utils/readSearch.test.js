import { searchesForCloseSizes, splitSearch } from './readSearch';

test.each([
  ['9m kite Brazil', '9m kite', 'Brazil'],
  ['Kite 9 qm in Brasilien', 'Kite 9 qm', 'Brasilien'],
  ['jeri 9,0 m²', '9,0 m²', 'jeri'],
  ['twin tip near El Gouna', 'twin tip', 'El Gouna'],
  ['harness M le morne', 'harness M', 'le morne'],
  ['duotone evo sls', 'duotone evo sls', ''],
  ['cumbuco', '', 'cumbuco'],
])('“%s” is about “%s”, perhaps at “%s”', (text, gear, rest) => {
  expect(splitSearch(text)).toEqual({ gear, rest });
});

test.each(['9m', '9 qm', '9,0 m²'])(
  'close to %s are kites of 7 to 10 m²',
  q => {
    expect(searchesForCloseSizes({ q, priceMax: 500 })).toEqual([
      {
        category: ['kite'],
        sizeBand: ['kite-7-8', 'kite-9-10'],
        priceMax: 500,
      },
    ]);
  },
);

test('close sizes keep the other words, and cover each category that has the size', () => {
  expect(searchesForCloseSizes({ q: 'evo 9m' })).toMatchObject([{ q: 'evo' }]);
  expect(searchesForCloseSizes({ q: '5m' })).toMatchObject([
    { category: ['kite'] },
    { category: ['wing'] },
  ]);
  expect(searchesForCloseSizes({ q: 'harness M' })).toEqual([]);
  expect(searchesForCloseSizes({})).toEqual([]);
});
