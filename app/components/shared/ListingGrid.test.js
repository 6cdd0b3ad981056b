import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, phone, startServer, TARIFA } from '../../testing';

// Each render of a card renders its picture, so that is where they are counted.
const mockDrawn = [];
jest.mock('./ListingThumb', () => {
  const { default: ListingThumb } = jest.requireActual('./ListingThumb');
  return function CountedThumb(props) {
    mockDrawn.push(props.listing.title);
    return <ListingThumb {...props} />;
  };
});

const WINGS = ['Wing one', 'Wing two', 'Wing three'];

let server;
beforeAll(async () => {
  server = await startServer({ MAX_POSTS_PER_DAY: '30' });
});
afterAll(() => server.close());

test('opening and saving one listing redraws no other card', async () => {
  const seller = await server.signUp();
  const user = await server.signUp();
  for (const title of WINGS) {
    await seller.publish({ category: 'wing', title });
  }
  const { id } = await seller.publish({ title: 'The kite' });
  await launchApp({ user, place: TARIFA });
  await screen.findByText('4 near Tarifa');
  const kite = await screen.findByText('The kite');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('kitegear:queries')).toContain('"rates"'),
  );
  expect(mockDrawn).toEqual(expect.arrayContaining(WINGS));
  mockDrawn.length = 0;

  fireEvent.press(kite);
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByRole('button', { name: 'Saved' });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('kitegear:queries')).toContain(
      `"ids":["${id}"]`,
    ),
  );
  expect(mockDrawn.filter(title => WINGS.includes(title))).toEqual([]);
});

test('pulling a long Feed down fetches just its first page, and offline loses none', async () => {
  const place = { name: 'Perth', lat: -31.95, lng: 115.86 };
  const seller = await server.signUp();
  for (let count = 0; count < 25; count += 1) {
    await seller.publish({ location: place });
  }
  await launchApp({ place });
  const feed = () => screen.getByTestId('feed').props;
  const pull = () => act(() => feed().refreshControl.props.onRefresh());
  await waitFor(() => expect(feed().data).toHaveLength(20));
  await act(() => feed().onEndReached());
  await waitFor(() => expect(feed().data).toHaveLength(25));

  await act(async () => phone.setOnline(false));
  await pull();
  expect(feed().data).toHaveLength(25);

  await act(async () => phone.setOnline(true));
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
  await pull();
  await waitFor(() => expect(feed().data).toHaveLength(20));
});
