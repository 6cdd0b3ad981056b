import { sizeText, unbroken } from './gearText';

test.each([
  ['kite', '12', '12 m²'],
  ['kite', '9qm', '9 m²'],
  ['kite', '9 m2', '9 m²'],
  ['kite', '9-10', '9–10 m²'],
  ['board', '138x41', '138 × 41'],
  ['foil', '1500', '1500 cm²'],
  ['kite', '9/12', '9/12'],
  ['kite', '12 with bar', '12 with bar'],
  ['harness', 'M', 'M'],
  ['accessory', '140', '140'],
  ['kite', null, null],
])('a %s of size %s shows as %s', (category, size, shown) => {
  expect(sizeText({ category, size })).toBe(shown);
});

test('only the spaces within a size are kept from breaking', () => {
  const title = 'Evo 2023 mint 9 m² and 138 × 41, 3 months, 2 Lösungen';
  expect(unbroken(title).replace(/\u00a0/g, '_')).toBe(
    'Evo 2023 mint 9_m² and 138_×_41, 3 months, 2 Lösungen',
  );
});
