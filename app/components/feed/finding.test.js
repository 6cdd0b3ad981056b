import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { snapToGrid, travel } from '../../../rules/geo';
import { launchApp, phone, startServer, TARIFA } from '../../testing';

const KANAHA = { name: 'Kanaha', lat: 20.9, lng: -156.44 };

let server;
let ana;
beforeAll(async () => {
  server = await startServer();
  ana = await server.signUp({ homeSpot: TARIFA });
});
afterAll(() => server.close());

const find = (name, role = 'button') => screen.findByRole(role, { name });
const press = async (name, role) => fireEvent.press(await find(name, role));
const openPicker = () => press(/^Change place/);
const searchPlace = async text =>
  fireEvent.changeText(
    await screen.findByLabelText('Search for a place'),
    text,
  );
const stored = async name => AsyncStorage.getItem(`kitegear:${name}`);

test('check 3: the Feed filtered to Wanted and Foil shows the listing with no price', async () => {
  await ana.publish({ type: 'wanted', category: 'foil', title: 'Front wing' });
  await ana.publish({ type: 'wanted', category: 'kite', title: 'Any kite' });
  await ana.publish({ category: 'foil', title: 'Foil to sell' });
  await launchApp({ user: await server.signUp(), place: TARIFA });
  await press('Wanted', 'radio');
  await press('Foils', 'checkbox');
  await screen.findByText('1 near Tarifa');
  const card = await screen.findByTestId('listing-card');
  expect(card).toHaveTextContent(/Front wing/);
  expect(within(card).getByText('Wanted')).toBeOnTheScreen();
  expect(card).not.toHaveTextContent(/€|£|Up to/);

  fireEvent.press(card);
  await find('Front wing', 'heading');
  await press('Show the map');
  expect(await screen.findByTestId('map-circle')).toBeOnTheScreen();
});

test('check 4: a listing 40 km from a trip is absent at 25 km and shown at 50 km', async () => {
  const { items } = await server.visitor.get('/places', { q: 'Leucate' });
  const location = { name: 'Inland', ...travel(items[0], 40, 270) };
  await ana.publish({ title: 'Kite further out', location });
  await launchApp();
  await openPicker();
  await press('25 km', 'radio');
  await searchPlace('leucate');
  const [best] = await screen.findAllByLabelText(/^Leucate, .*France$/);
  fireEvent.press(best);
  await find('Widen to 50 km · 1 listing');
  expect(screen.queryByTestId('listing-card')).toBeNull();

  await openPicker();
  await press('50 km', 'radio');
  await press(/^Show gear within 50 km/);
  expect(await screen.findByTestId('listing-card')).toHaveTextContent(
    /Kite further out.*40 km/,
  );
});

test('check 11: with location denied, Near me is disabled and the home spot is offered', async () => {
  phone.setLocationPermission('denied');
  await launchApp({ user: ana, place: KANAHA });
  await openPicker();
  // Android tells of a refusal only in answer to a request.
  await press(/^Near me/);
  expect(await find('Near me, Location access is off')).toBeDisabled();
  expect(await find('Home spot, Tarifa')).toBeEnabled();
  await press('Open Settings');
  expect(phone.timesSettingsOpened()).toBe(1);

  phone.setLocationPermission('granted');
  await phone.setAppState('active');
  expect(await find(/^Near me, Your position/)).toBeEnabled();
  await press('Home spot, Tarifa');
  await find(/^Change place: Tarifa/);
});

test('Near me follows the phone at the next launch', async () => {
  await launchApp();
  await press('Near me');
  await find(/^Change place: Tarifa/);
  phone.setPosition({ lat: 40.4168, lng: -3.7038 });
  await launchApp();
  await find(/^Change place: Madrid/);
});

test('a dropped pin is named, and kept on the 1 km grid', async () => {
  const pin = { lat: 36.012345, lng: -5.604321 };
  await launchApp({ place: KANAHA });
  await openPicker();
  await press(/Drop a pin on the map/);
  fireEvent(await screen.findByLabelText('Map'), 'tap', pin);
  await screen.findByText('Tarifa');
  await press('Use this place');
  await find(/^Change place: Tarifa/);
  expect(JSON.parse(await stored('location')).state.place).toMatchObject(
    snapToGrid(pin),
  );
});

test('pulling the Feed down brings new gear and its count', async () => {
  const place = { name: 'Perth', lat: -31.95, lng: 115.86 };
  await launchApp({ place });
  await screen.findByText('0 near Perth');
  await screen.findByText('No gear here yet');
  await ana.publish({ title: 'Fresh in Perth', location: place });
  await act(() =>
    screen.getByTestId('feed').props.refreshControl.props.onRefresh(),
  );
  await screen.findByText('Fresh in Perth');
  await screen.findByText('1 near Perth');
});

test('an offline restart keeps the place and the Feed, and finds known places', async () => {
  await ana.publish({ title: 'Kite on Maui', location: KANAHA });
  await launchApp({ user: ana, place: KANAHA, radius: 25 });
  await waitFor(async () =>
    expect(await stored('queries')).toContain('Kite on Maui'),
  );

  phone.setOnline(false);
  await launchApp();
  await screen.findByText('Offline');
  await screen.findByText('Kite on Maui');
  await press(/^Change place: Kanaha\s· 25 km/);
  await searchPlace('TARÍ');
  await press('Tarifa');
  await find(/^Change place: Tarifa/);
});
