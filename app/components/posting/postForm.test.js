import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { launchApp, phone, startServer, TARIFA } from '../../testing';
import {
  choose,
  fillForm,
  keptPhotos,
  press,
  type,
  valueOf,
} from '../../testing/posting';
import { say } from '../../testing/say';

let server;
let seller;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  seller = await server.signUp({ homeSpot: TARIFA });
  await launchApp({ user: seller, link: '/profile' });
});

// The phone is British, so euros can only come from the home spot.
async function learnCurrency() {
  await press('Post');
  await screen.findByRole('button', { name: 'Currency: EUR' });
  await press('Close');
}

test('check 1: a Sell listing is posted, opens as active, and is under Active', async () => {
  await learnCurrency();
  await fillForm({ photos: 2 });
  expect(['Brand', 'Model', 'Size', 'Year'].map(valueOf)).toEqual([
    'Core',
    'XR7',
    '9 m²',
    '2021',
  ]);
  screen.getByText('Understood: €600.00');
  await press('Publish');

  await screen.findByRole('heading', { name: 'Core XR7 9qm 2021' });
  screen.getByText(/^Active until/);
  expect(await seller.getAll('/me/listings')).toMatchObject([
    {
      status: 'active',
      category: 'kite',
      price: 60000,
      currency: 'EUR',
      condition: 'good',
      photos: [{ order: 0 }, { order: 1 }],
    },
  ]);
  expect(keptPhotos()).toEqual([]);

  await press('Back');
  await screen.findByRole('radio', { name: 'Active (1)', checked: true });
  within(await screen.findByTestId('own-listing')).getByText(
    'Core XR7 9qm 2021',
  );
});

test('check 2: with no photo, an error shows under the photos and nothing is created', async () => {
  await fillForm({ photos: 0 });
  await press('Publish');
  const photos = within(screen.getByTestId('photo-field'));
  expect(await photos.findByRole('alert')).toHaveTextContent(
    'Add at least one photo.',
  );
  expect(valueOf('Price')).toBe('600');
  expect(await seller.getAll('/me/listings')).toEqual([]);
});

test('check 9: offline, Publish saves a draft and says so; online again, it posts', async () => {
  await learnCurrency();
  act(() => phone.setOnline(false));
  await launchApp({ link: '/profile' });
  await fillForm();
  await press('Publish');
  await screen.findByText(
    'Saved as a draft. It will post when you are online.',
  );
  await choose('Drafts (1)');
  await screen.findByText(/Waiting for a signal/);
  expect(await seller.getAll('/me/listings')).toEqual([]);

  act(() => phone.setOnline(true));
  await screen.findByText('“Core XR7 9qm 2021” is now online.');
  expect(await seller.getAll('/me/listings')).toMatchObject([
    { price: 60000, currency: 'EUR' },
  ]);
});

test('all problems show at once, and each goes when it is put right', async () => {
  await press('Post');
  await type('Price', '1.2.3');
  await type('Year', '1980');
  await press('Publish');
  await screen.findByText('6 fields need another look.');
  screen.getByText(/dots, commas or spaces/);
  screen.getByText(/Enter a year from 1995/);
  await type('Year', '2020');
  await screen.findByText('5 fields need another look.');
  expect(valueOf('Price')).toBe('1.2.3');
});

test('a typed price keeps its currency when the place changes, and the local one is offered', async () => {
  await learnCurrency();
  await fillForm({ photos: 0 });
  await press('Location: Tarifa');
  await type('Search for a place', 'Cumbuco');
  await press(/^Cumbuco/);
  await screen.findByText('Your price is in EUR. Cumbuco uses BRL.');
  await press('Use BRL');
  await screen.findByText('Understood: R$600.00');
});

test('a denied camera is explained, with a way to the settings', async () => {
  phone.setCameraPermission('denied');
  await press('Post');
  await press('Take photo');
  await screen.findByText(/needs the camera to take a photo/);
  await press('Open settings');
  await waitFor(() => expect(phone.timesSettingsOpened()).toBe(1));
});

test('a file that is no picture is named as the cause', async () => {
  await press('Post');
  phone.queuePickedPhotos(1, { format: 'broken' });
  await press('Choose photos');
  await screen.findByText(/cannot be read as a photo/);
});

test('a file that is no picture does not cost the photos picked with it', async () => {
  await press('Post');
  phone.queuePickedPhotos(1);
  phone.queuePickedPhotos(1, { format: 'broken' });
  phone.queuePickedPhotos(1);
  await press('Choose photos');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  await screen.findByText(/^1 file was left out/);
});

test('chips finish the title and add its size', async () => {
  await press('Post');
  await type('Title', 'stri');
  await press('F-One Strike');
  await press('4.5 m²');
  expect(['Title', 'Brand', 'Model', 'Size'].map(valueOf)).toEqual([
    'F-One Strike 4.5 m²',
    'F-One',
    'Strike',
    '4.5 m²',
  ]);
  screen.getByRole('radio', { name: 'Wing', checked: true });
  expect(screen.queryByRole('button', { name: '5 m²' })).toBeNull();
});

test('chips correct a brand, and then offer its models', async () => {
  await press('Post');
  await choose('Kite');
  await type('Brand', 'cabrina');
  await press('Cabrinha');
  await press('Switchblade');
  expect(['Brand', 'Model'].map(valueOf)).toEqual(['Cabrinha', 'Switchblade']);
  expect(screen.queryByText('Suggestions')).toBeNull();
});

test('a long title shows its length, and another size than the field’s is pointed out', async () => {
  await press('Post');
  await type('Size', '12');
  await type('Title', 'Core XR7 9qm '.padEnd(83, 'a'));
  screen.getByText('83/80');
  screen.getByText('The title says 9 m², but the size below is 12.');
});

test('a form that a conversation covers while it publishes carries on after Back', async () => {
  const buyer = await server.signUp();
  const { id } = await buyer.post('/conversations', { userId: seller.id });
  await fillForm();
  await screen.findByTestId('photo-up');
  await say(server, buyer, id, 'Any kites?');
  const banner = await screen.findByTestId('incoming-message');
  await press('Publish');
  fireEvent.press(banner);
  await waitFor(() => expect(keptPhotos()).toEqual([]));
  await screen.findByLabelText('Write a message');

  await press('Back');
  await screen.findByRole('heading', { name: 'Core XR7 9qm 2021' });
});
