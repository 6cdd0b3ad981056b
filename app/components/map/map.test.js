import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { launchApp, startServer, TARIFA } from '../../testing';

let server;
beforeAll(async () => {
  server = await startServer({ MAX_POSTS_PER_DAY: '30' });
});
afterAll(() => server.close());

const DAKHLA = { name: 'Dakhla', lat: 23.72, lng: -15.93 };
const PAJE = { name: 'Paje', lat: -6.27, lng: 39.53 };

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const map = () => screen.getByLabelText('Map of this area');
const markerLabels = () =>
  within(map())
    .queryAllByRole('button')
    .map(marker => marker.props.accessibilityLabel);

test('check 5: 30 listings in one town are one cluster, which a tap splits', async () => {
  const seller = await server.signUp();
  for (let made = 0; made < 30; made += 1) {
    await seller.publish();
  }
  await launchApp({ place: TARIFA, link: '/map' });
  await waitFor(() => expect(markerLabels()).toEqual(['30 listings']));

  fireEvent.press(screen.getByLabelText('30 listings'));
  await waitFor(() => expect(markerLabels().length).toBeGreaterThan(1));
  const counts = markerLabels().map(label => parseInt(label, 10) || 1);
  expect(counts.reduce((sum, count) => sum + count)).toBe(30);
});

test('check 8: a listing marked sold leaves Search and Map, and is Sold on the profile', async () => {
  const owner = await server.signUp();
  await owner.publish({ title: 'Core XR 9m', location: DAKHLA });
  await launchApp({ user: owner, place: DAKHLA, link: '/search' });
  fireEvent.changeText(await screen.findByLabelText('Search gear'), 'core xr');
  await press(/Search for/);
  await screen.findByRole('heading', { name: '1 listing' });
  await press('Show on the map');
  await press('Kite, €600');
  fireEvent.press(await screen.findByTestId('map-listing'));

  await press('Mark sold');
  await press('Confirm sale');
  await waitFor(() => expect(screen.queryByText('Confirm sale')).toBeNull());
  await press('Back');

  await screen.findByText(/No gear here. Zoom out/);
  expect(markerLabels()).toEqual([]);
  await press('Feed', 'tab');
  await screen.findByRole('heading', { name: '0 listings' });
  await waitFor(() => expect(screen.queryByTestId('listing-card')).toBeNull());
  await press('Profile', 'tab');
  await press('Sold (1)', 'radio');
  const row = within(await screen.findByTestId('own-listing'));
  expect(row.getByText('Core XR 9m')).toBeOnTheScreen();
  expect(row.getByText('Sold')).toBeOnTheScreen();
});

test('the map follows the radius, and searches where it was moved to when asked', async () => {
  const seller = await server.signUp();
  await seller.publish({ location: { ...PAJE, lng: PAJE.lng + 0.7 } });
  await launchApp({ place: PAJE, radius: 10, link: '/map' });
  await screen.findByText(/No gear here. Zoom out/);

  fireEvent(map(), 'pan', { ...PAJE, lng: PAJE.lng + 0.7 });
  await press('Search this area');
  await screen.findByLabelText('Kite, €600');
  await press('Back to Paje');
  await screen.findByText(/No gear here. Zoom out/);

  await press(/Change place/);
  await press(/^100 km/, 'radio');
  await press(/Confirm|Show/);
  await screen.findByLabelText('Kite, €600');
});
