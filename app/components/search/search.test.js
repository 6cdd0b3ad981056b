import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, phone, startServer, TARIFA } from '../../testing';

const YEAR = new Date().getFullYear();

let server;
beforeAll(async () => {
  server = await startServer();
  const seller = await server.signUp();
  for (const [title, size, age, price] of [
    ['Duotone Evo 9', '9m', 1, 90000],
    ['Duotone Evo 10', '10m', 8, 30000],
    ['Core XR 12', '12m', 2, 70000],
  ]) {
    await seller.publish({ title, size, year: YEAR - age, price });
  }
});
afterAll(() => server.close());

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const expectCards = count =>
  waitFor(() =>
    expect(screen.getAllByTestId('listing-card')).toHaveLength(count),
  );

test('three taps find a recent 9 to 10 m kite, and a second size adds its count', async () => {
  await launchApp({ place: TARIFA });
  await press('Browse');
  await press('9–10 m² (2)');
  await press(`${YEAR - 5}+ (1)`, 'checkbox');
  await screen.findByRole('heading', { name: '1 kite' });
  await expectCards(1);
  expect(screen.getByText('Duotone Evo 9')).toBeOnTheScreen();

  await press('11–12 (+1)', 'checkbox');
  await screen.findByRole('heading', { name: '2 kites' });
  await expectCards(2);
});

test('recent searches keep their filters over a restart, for their own account only', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  await launchApp({ user: ana, place: TARIFA, link: '/search' });
  await type('Search gear', 'evo');
  await press(/Search for/);
  await press('Filters');
  await type('Highest price', '500');
  await press('Apply · 1 listing');
  await screen.findByRole('button', { name: 'Remove Up to £500' });

  await launchApp({ user: ben, link: '/search' });
  await expectCards(3);
  expect(screen.queryByText('Recent searches')).toBeNull();

  await launchApp({ user: ana, place: TARIFA, radius: 10, link: '/search' });
  fireEvent.press(await screen.findByText('Up to £500 · 50 km'));
  await screen.findByRole('button', { name: /Change place.*50 km/ });
  await expectCards(1);
  expect(screen.getByText('Duotone Evo 10')).toBeOnTheScreen();
});

test('offline, a category page says so, and fills when the network is back', async () => {
  await launchApp({ place: TARIFA });
  phone.setOnline(false);
  await launchApp({ link: '/browse/kite' });
  await screen.findByText('No connection');
  phone.setOnline(true);
  await screen.findByRole('heading', { name: '3 kites' });
  await expectCards(3);
});
