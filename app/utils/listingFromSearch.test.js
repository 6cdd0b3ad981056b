import { listingFromSearch } from './listingFromSearch';

const place = { name: 'Tarifa', lat: 36, lng: -5.6 };
const t = key => ({ 'gear.category.kite': 'Kite' })[key];
const around = { place, radius: 25, currency: 'EUR', t };
const filters = {
  category: ['kite'],
  brand: ['Core'],
  model: ['XR7', 'XR8'],
  sizeBand: ['kite-9-10'],
  priceMax: 70000,
};

test('a Wanted listing takes over each filter that has one value', () => {
  expect(listingFromSearch('wanted', filters, around)).toEqual({
    type: 'wanted',
    category: 'kite',
    title: 'Core Kite 9–10 m²',
    brand: 'Core',
    size: '9–10 m²',
    price: 70000,
    currency: 'EUR',
    location: place,
    radius: 25,
  });
});

test('a Sell listing takes only the category and the place', () => {
  expect(listingFromSearch('sell', filters, around)).toEqual({
    type: 'sell',
    category: 'kite',
    location: place,
  });
});

test.each([
  [{ category: ['kite'], sizeBand: ['kite-9-10'] }, 'Kite 9–10 m²'],
  [{ category: ['kite'], brand: ['Core'], model: ['XR7'] }, 'Core XR7'],
  [{ q: '9 qm' }, 'Kite 9 qm'],
  [{ q: 'evo 9m' }, 'evo 9m'],
  [{ category: ['kite'] }, undefined],
])('the Wanted title for %j says what is wanted', (search, title) => {
  expect(listingFromSearch('wanted', search, around).title).toBe(title);
});
