import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { launchApp, phone, startServer } from '../../testing';
import { say } from '../../testing/say';

// One spy for every restart of the app.
const mockSetString = jest.fn();
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: mockSetString,
}));

const TITLE = 'Duotone Evo 9 m²';

let server;
let ana;
let ben;
let listing;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ana = await server.signUp({ displayName: 'Ana' });
  ben = await server.signUp({ displayName: 'Ben' });
  listing = await ana.publish({ title: TITLE });
});

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const field = () => screen.findByLabelText('Write a message');
const unreadOf = async user => (await user.get('/conversations/unread')).total;

async function send(text) {
  fireEvent.changeText(await field(), text);
  await press('Send');
}

async function bensQuestion() {
  const { id } = await ben.post('/conversations', { listingId: listing.id });
  await say(server, ben, id, 'Any repairs?');
  return id;
}

async function openThread(user) {
  await launchApp({ user });
  await press(/^Messages/, 'tab');
  fireEvent.press(await screen.findByTestId('conversation-row'));
  await screen.findByTestId('messages');
}

const setAppState = state =>
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([name]) => name === 'change')
      .forEach(([, listener]) => listener(state)),
  );

test('check 6: a first message gives the seller a conversation about that listing with 1 unread', async () => {
  await launchApp({ user: ben, link: `/l/${listing.id}` });
  await press('Message');
  await press('Still available?');
  await screen.findByLabelText('Sent');

  await launchApp({ user: ana });
  await press('Messages, 1 new', 'tab');
  const row = within(await screen.findByTestId('conversation-row'));
  for (const text of ['Ben', TITLE, 'Still available?', '1']) {
    expect(row.getByText(text)).toBeOnTheScreen();
  }
  expect((await ana.get('/conversations')).items).toMatchObject([
    { listingId: listing.id, unread: { [ana.id]: 1 } },
  ]);
});

test('a double tap on the first message sends it once', async () => {
  await launchApp({ user: ben, link: `/l/${listing.id}` });
  await press('Message');
  const opener = await screen.findByRole('button', {
    name: 'Still available?',
  });
  fireEvent.press(opener);
  fireEvent.press(opener);
  await send('And the bar?');
  await waitFor(async () =>
    expect((await ana.get('/conversations')).items).toMatchObject([
      { lastMessagePreview: 'And the bar?', lastSeq: 2 },
    ]),
  );
});

test('check 7: an own listing has no Message button', async () => {
  await launchApp({ user: ana, link: `/l/${listing.id}` });
  await screen.findByRole('button', { name: 'Mark sold' });
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('a listing that was sold meanwhile says so in place of the field', async () => {
  await launchApp({ user: ben, link: `/l/${listing.id}` });
  await screen.findByRole('button', { name: 'Message' });
  await ana.patch(`/listings/${listing.id}`, { status: 'sold' });
  await press('Message');
  expect(
    await screen.findByText('This gear is no longer available.'),
  ).toBeOnTheScreen();
});

test('a thread is marked read in the foreground only', async () => {
  const id = await bensQuestion();
  await openThread(ana);
  await waitFor(async () => expect(await unreadOf(ana)).toBe(0));

  setAppState('background');
  await say(server, ben, id, 'Hello?');
  await screen.findByText('Hello?');
  await send('Typed blind');
  await screen.findByLabelText('Sent');
  expect(await unreadOf(ana)).toBe(1);
  setAppState('active');
  await waitFor(async () => expect(await unreadOf(ana)).toBe(0));
});

test('a message outside its thread brings a banner that opens it', async () => {
  const id = await bensQuestion();
  await openThread(ana);
  await send('None');
  await screen.findByLabelText('Sent');
  await press(new RegExp(TITLE));
  await say(server, ben, id, 'I will take it');

  const banner = await screen.findByTestId('incoming-message');
  expect(banner).toHaveTextContent(/Ben.*I will take it/);
  expect(await unreadOf(ana)).toBe(1);
  fireEvent.press(banner);
  await waitFor(async () => expect(await unreadOf(ana)).toBe(0));
});

test('offline after a restart, the thread can be read and answered', async () => {
  await bensQuestion();
  await openThread(ana);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('kitegear:queries')).toContain(
      '"through":1',
    ),
  );
  act(() => phone.setOnline(false));
  await openThread();
  expect(
    within(screen.getByTestId('messages')).getByText('Any repairs?'),
  ).toBeOnTheScreen();
  await send('None');
  await screen.findByLabelText('Sending');

  act(() => phone.setOnline(true));
  await screen.findByLabelText('Sent');
  expect(await unreadOf(ben)).toBe(1);
});

test('a refused message shows why, and can be discarded', async () => {
  await bensQuestion();
  await openThread(ben);
  await say(server, ana, (await ana.get('/conversations')).items[0].id, 'No');
  await screen.findByText('No');
  act(() => phone.setOnline(false));
  await send('Half price?');
  await ana.put(`/blocks/${ben.id}`);
  act(() => phone.setOnline(true));

  await screen.findByText('Not sent. You cannot contact this person.');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Half price?')).toBeNull());
  await screen.findByText('You cannot contact this person.');
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('text that is too long, or left unsent, stays in the field', async () => {
  await bensQuestion();
  await openThread(ana);
  const essay = 'a'.repeat(2001);
  await send(essay);
  await screen.findByText('Use at most 2000 characters.');
  await press('Back');
  fireEvent.press(await screen.findByTestId('conversation-row'));
  expect(await field()).toHaveDisplayValue(essay);
});

test('a photo is shown before it is sent, and a denied camera is explained', async () => {
  const id = await bensQuestion();
  await openThread(ana);
  phone.setCameraPermission('denied');
  await press('Send a photo');
  await press('Take a photo');
  await press('Open settings');
  expect(phone.timesSettingsOpened()).toBe(1);

  phone.queuePickedPhotos(1);
  await press('Send a photo');
  await press('Choose from library');
  await press('Send photo');
  await screen.findByLabelText('Sent');
  const [{ photoUrl }] = await ben.getAll(`/conversations/${id}/messages`);
  expect((await ben.call('GET', photoUrl)).status).toBe(200);
});

test('a sale shows in the open thread at once, and asks for a rating', async () => {
  const id = await bensQuestion();
  await openThread(ben);
  // Once this has arrived, the socket is open and nothing else is being fetched.
  await say(server, ana, id, 'It is yours');
  await screen.findByText('It is yours');
  await waitFor(async () => expect(await unreadOf(ben)).toBe(0));
  await ana.patch(`/listings/${listing.id}`, {
    status: 'sold',
    buyerId: ben.id,
  });
  await screen.findByRole('button', { name: 'Rate' });
  expect(screen.getByText('Sold')).toBeOnTheScreen();
});

async function hold(text) {
  const list = within(screen.getByTestId('messages'));
  fireEvent(await list.findByText(text), 'longPress');
}

test('a held message can be copied, and reported if it is someone else’s', async () => {
  await bensQuestion();
  await openThread(ana);
  await send('None');
  await hold('None');
  expect(screen.queryByRole('button', { name: 'Report message' })).toBeNull();
  await press('Copy text');
  await screen.findByText('Text copied');
  expect(mockSetString).toHaveBeenCalledWith('None');

  await hold('Any repairs?');
  await press('Report message');
  expect(await screen.findByRole('radio', { name: /scam/i })).toBeOnTheScreen();
});

test('typed text survives a restart as a draft, for its own account only', async () => {
  await bensQuestion();
  await openThread(ana);
  fireEvent.changeText(await field(), 'One small patch');

  await openThread(ben);
  expect(await field()).toHaveDisplayValue('');

  await launchApp({ user: ana });
  await press(/^Messages/, 'tab');
  fireEvent.press(await screen.findByText('Draft: One small patch'));
  expect(await field()).toHaveDisplayValue('One small patch');
  await press('Send');
  await screen.findByLabelText('Sent');
  await openThread();
  expect(await field()).toHaveDisplayValue('');
});

async function askOffline() {
  await launchApp({ user: ben, link: `/l/${listing.id}` });
  await screen.findByRole('button', { name: 'Message' });
  act(() => phone.setOnline(false));
  await press('Message');
  await press('Still available?');
  await screen.findByLabelText('Sending');
  await launchApp();
  await press(/^Messages/, 'tab');
}

test('a conversation started offline waits in Messages through a restart, and then goes', async () => {
  await askOffline();
  fireEvent.press(await screen.findByText('Sending: Still available?'));
  await send('I could come today');

  act(() => phone.setOnline(true));
  await waitFor(() => expect(screen.getAllByLabelText('Sent')).toHaveLength(2));
  expect(await ana.getAll('/conversations')).toMatchObject([
    {
      listingId: listing.id,
      lastSeq: 2,
      lastMessagePreview: 'I could come today',
    },
  ]);
  await press('Back');
  expect(await screen.findByTestId('conversation-row')).toHaveTextContent(
    /You: I could come today/,
  );
});

test('a first message about gear that was sold meanwhile is shown as not sent', async () => {
  await askOffline();
  await ana.patch(`/listings/${listing.id}`, { status: 'sold' });
  act(() => phone.setOnline(true));

  fireEvent.press(await screen.findByText('Not sent: Still available?'));
  await screen.findByText('Not sent. This gear is no longer available.');
  await press('Discard');
  await press('Back');
  await screen.findByRole('button', { name: 'Find gear' });
});

test('Message shows what was written on another device', async () => {
  await bensQuestion();
  await launchApp({ user: ben, link: `/l/${listing.id}` });
  await press('Message');
  expect(await screen.findByText('Any repairs?')).toBeOnTheScreen();
});

test('conversations that were only opened are left out, even a whole page of them', async () => {
  await bensQuestion();
  for (let count = 0; count < 20; count += 1) {
    await ana.post('/conversations', { userId: (await server.signUp()).id });
  }
  await launchApp({ user: ana });
  await press(/^Messages/, 'tab');
  expect(await screen.findByTestId('conversation-row')).toHaveTextContent(
    /Any repairs/,
  );
});

test('a person is blocked and unblocked from the conversation', async () => {
  await bensQuestion();
  await openThread(ana);
  await press('More');
  await press('Block');
  await screen.findByText('Block Ben?');
  await press('Block');
  await screen.findByText('You blocked Ben');
  expect(screen.queryByLabelText('Write a message')).toBeNull();

  await press('Unblock');
  expect(await field()).toBeOnTheScreen();
});
