import { listingFromSearch } from './listingFromSearch';

const place = { name: 'Tarifa', lat: 36, lng: -5.6 };
const around = { place, radius: 25, currency: 'EUR' };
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
