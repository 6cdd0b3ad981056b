import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAY } from '../../../rules/limits';
import { launchApp, phone, startServer, TARIFA } from '../../testing';
import { fillForm, press } from '../../testing/posting';

const SOCIAL = {
  GOOGLE_WEB_CLIENT_ID: 'web',
  GOOGLE_IOS_CLIENT_ID: 'ios',
  APPLE_CLIENT_ID: 'apple',
};
const USAGE_KEY = 'kitegear:usage';

let server;
let ana;
let listing;
beforeAll(async () => {
  server = await startServer();
  ana = await server.signUp({ displayName: 'Ana Levante' });
  listing = await ana.publish();
});
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

test('a deep link opens a listing, and Share hands over its link', async () => {
  await launchApp({ link: `/l/${listing.id}` });
  await screen.findByRole('heading', { name: listing.title });
  await press('Share');
  await waitFor(() =>
    expect(phone.sharedLinks()).toMatchObject([
      { url: `${server.url}/l/${listing.id}` },
    ]),
  );
});

test('a deep link opens a profile, and Share hands over its link', async () => {
  await launchApp({ link: `/u/${ana.id}` });
  await screen.findAllByText('Ana Levante');
  await press('Share profile');
  await waitFor(() =>
    expect(phone.sharedLinks()).toMatchObject([
      { url: `${server.url}/u/${ana.id}` },
    ]),
  );
});

const storedUsage = async () =>
  JSON.parse(await AsyncStorage.getItem(USAGE_KEY)).state;

/** Comes back to the feed after a day and answers the prompt. Gives a way to read the events sent. */
async function answerPrompt(agrees) {
  const send = jest.spyOn(XMLHttpRequest.prototype, 'send');
  const eventsSent = () =>
    send.mock.calls
      .filter((_, call) => send.mock.contexts[call].url.endsWith('/usage'))
      .map(([body]) => JSON.parse(body));
  const state = { agreed: null, firstUsedAt: Date.now() - 2 * DAY };
  await AsyncStorage.setItem(USAGE_KEY, JSON.stringify({ version: 1, state }));
  phone.setTrackingPermission('undecided', {
    answer: agrees ? 'granted' : 'denied',
  });

  await launchApp({ link: `/l/${listing.id}` });
  await screen.findByRole('heading', { name: listing.title });
  expect(eventsSent()).toEqual([]);
  await press('Back');
  if (Platform.OS === 'android') {
    await screen.findByText(/random identifier and.* your account/);
    await press(agrees ? 'Allow' : 'No thanks');
  }
  await waitFor(async () => expect((await storedUsage()).agreed).toBe(agrees));
  return eventsSent;
}

async function shareListingAfterRestart() {
  await launchApp({ link: `/l/${listing.id}` });
  await screen.findByRole('heading', { name: listing.title });
  await press('Share');
  await waitFor(() => expect(phone.sharedLinks()).toHaveLength(1));
}

test('no event or identifier leaves after the prompt is refused', async () => {
  const eventsSent = await answerPrompt(false);
  await shareListingAfterRestart();
  await press('Back');
  await screen.findByText(listing.title);
  expect(eventsSent()).toEqual([]);
  expect(await storedUsage()).toMatchObject({ agreed: false, installId: null });
});

test('events leave after the prompt is accepted', async () => {
  const eventsSent = await answerPrompt(true);
  await shareListingAfterRestart();
  await waitFor(async () => {
    const { installId } = await storedUsage();
    expect(eventsSent()).toEqual(
      expect.arrayContaining([
        { name: 'screen_view', screen: 'Listing', installId },
        { name: 'link_shared', installId },
      ]),
    );
  });
});

test('publishing is counted, without anything about the listing', async () => {
  const eventsSent = await answerPrompt(true);
  await launchApp({ user: await server.signUp({ homeSpot: TARIFA }) });
  await fillForm();
  await press('Publish');
  await waitFor(() =>
    expect(
      eventsSent().filter(({ name }) => name === 'listing_published'),
    ).toEqual([{ name: 'listing_published', installId: expect.any(String) }]),
  );
});

test('social buttons appear only once the server is set up for them', async () => {
  const offered = name =>
    screen.queryByRole('button', { name: `Continue with ${name}` }) !== null;
  await launchApp();
  await screen.findByText(listing.title);
  await press('Post');
  await screen.findByLabelText('E-mail');
  expect([offered('Google'), offered('Apple')]).toEqual([false, false]);

  await server.restart(SOCIAL);
  await AsyncStorage.clear();
  await launchApp();
  await press('Post');
  await waitFor(() => expect(offered('Google')).toBe(true));
  expect(offered('Apple')).toBe(Platform.OS === 'ios');
});
