import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, startServer, TARIFA } from '../../testing';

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
  server = await startServer();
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
