import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { LISTING_LIFETIME } from '../../../rules/limits';
import { launchApp, phone, startServer, TARIFA } from '../../testing';
import { choose, press, type, valueOf } from '../../testing/posting';

const TITLE = 'Core XR7 9 m² with bar';

let server;
let seller;
let listing;
beforeAll(async () => {
  server = await startServer({ MAX_ACTIVE_LISTINGS: '2' });
});
afterAll(() => server.close());

beforeEach(async () => {
  seller = await server.signUp({ homeSpot: TARIFA });
  listing = await seller.publish({ title: TITLE, brand: 'Core', size: '9 m²' });
});

const openProfile = () => launchApp({ user: seller, link: '/profile' });
const openListing = () => launchApp({ user: seller, link: `/l/${listing.id}` });
const stored = () => seller.get(`/listings/${listing.id}`);

async function reportThrice() {
  for (let reports = 0; reports < 3; reports++) {
    const reporter = await server.signUp();
    await reporter.post(`/listings/${listing.id}/report`, { reason: 'scam' });
  }
}

async function pickAction(label) {
  await press(`Actions for ${TITLE}`);
  await press(new RegExp(`${label}$`));
}

test('pausing, resuming, selling and deleting move a listing between the tabs', async () => {
  await openProfile();
  await pickAction('Pause');
  await choose('Paused (1)');
  await pickAction('Resume');
  await choose('Active (1)');
  await pickAction('Mark sold');
  await press('Confirm sale');
  await choose('Sold (1)');
  within(await screen.findByTestId('own-listing')).getByText('Sold');

  await pickAction('Delete');
  await screen.findByText('Delete this listing?');
  expect((await stored()).status).toBe('sold');
  await press('Delete');
  await screen.findByText('Nothing sold yet');
  expect(await seller.getAll('/me/listings')).toEqual([]);
});

test('Renew all renews what the limit allows, and says what is left', async () => {
  await seller.publish();
  await server.clock.advance(LISTING_LIFETIME);
  await seller.publish();
  await openProfile();
  await choose('Expired (2)');
  await press('Renew all');
  await screen.findByText(/Renewed: 1. Still expired: 1/);
  await screen.findByRole('radio', { name: 'Active (2)' });
});

test('an edit made offline outlives a restart and is saved once online', async () => {
  await openListing();
  await press('Edit');
  await type('Price', '549,50');
  act(() => phone.setOnline(false));
  await press('Save changes');
  await screen.findByText(/Changes kept/);

  await launchApp();
  act(() => phone.setOnline(true));
  await screen.findByText(`Your changes to “${TITLE}” are online.`);
  expect(await stored()).toMatchObject({
    price: 54950,
    photos: listing.photos,
    location: listing.location,
  });
});

test('a saved edit shows on the listing', async () => {
  await openListing();
  await press('Edit');
  await type('Title', 'Core XR7, like new');
  await press('Save changes');
  await screen.findByRole('heading', { name: 'Core XR7, like new' });
});

test('a refused edit says why and keeps what was typed', async () => {
  await openListing();
  await press('Edit');
  await type('Description', 'Two sessions only');
  await seller.patch(`/listings/${listing.id}`, { status: 'sold' });
  await press('Save changes');
  await screen.findByText('This listing cannot be changed that way now.');
  expect(valueOf('Description')).toBe('Two sessions only');
});

test('"Post a similar one" keeps everything but the photos and the size', async () => {
  await openListing();
  await press('Post a similar one');
  await waitFor(() => expect(valueOf('Title')).toBe('Core XR7 with bar'));
  expect(['Brand', 'Size', 'Price'].map(valueOf)).toEqual(['Core', '', '600']);
  screen.getByText('Photos (0/8)');
  screen.getByRole('radio', { name: 'Good', checked: true });
  await screen.findByText('You have room for 1 more active listing.');
});

test('a reported listing is under review, says why, and cannot be brought back', async () => {
  await reportThrice();
  await openProfile();
  await choose('Under review (1)');
  screen.getByText(/reported and are hidden/);
  await screen.findByText('Hidden');
  await press(`Actions for ${TITLE}`);
  await screen.findByRole('button', { name: /Edit$/ });
  expect(
    screen.queryByRole('button', {
      name: /(Resume|Renew|Mark sold|similar one)$/,
    }),
  ).toBeNull();
  await press(/Delete$/);
  await screen.findByText('Delete this listing?');
  await press('Delete');
  await screen.findByRole('radio', { name: 'Active', checked: true });
  expect(screen.queryByRole('radio', { name: /^Under review/ })).toBeNull();
});

test('with no enquiries, marking sold does not ask who bought it', async () => {
  await openProfile();
  await pickAction('Mark sold');
  await screen.findByText('Mark as sold?');
  await press('Confirm sale');
  expect(screen.queryByText('Who bought it?')).toBeNull();
  await screen.findByText('Marked as sold.');
});

test('a Wanted listing that is marked found is not called sold', async () => {
  listing = await seller.publish({ type: 'wanted' });
  await openListing();
  await press(/Mark found$/);
  await press('Close listing');
  await screen.findByText('Found');
  expect(screen.queryByText('Sold')).toBeNull();
});

test('at the limit of active listings, the form leads to My listings', async () => {
  await seller.publish();
  await launchApp({ user: seller });
  await press('Post');
  await press('My listings');
  await screen.findByRole('radio', { name: 'Active (2)' });
});

test('a listing that was hidden meanwhile is found on coming back to the tab', async () => {
  await openProfile();
  await screen.findByRole('radio', { name: 'Active (1)' });
  await press('Messages', 'tab');
  await reportThrice();
  await press('Profile', 'tab');
  await screen.findByRole('radio', { name: 'Under review (1)' });
});

test('pulling the list down also renews its tabs', async () => {
  await openProfile();
  await screen.findByRole('radio', { name: 'Active (1)' });
  await reportThrice();
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByRole('radio', { name: 'Under review (1)' });
});

describe('opened offline from a card of the Feed, which lacks the exact point', () => {
  async function editFromFeed() {
    await press('Feed', 'tab');
    const [newest] = await screen.findAllByTestId('listing-card');
    act(() => phone.setOnline(false));
    fireEvent.press(newest);
    await press('Edit');
    await type('Price', '500');
  }

  test('an edit keeps the point that My listings knows', async () => {
    await openProfile();
    await screen.findByTestId('own-listing');
    await editFromFeed();
    await press('Save changes');
    await screen.findByText(/Changes kept/);
    act(() => phone.setOnline(true));
    await screen.findByText(`Your changes to “${TITLE}” are online.`);
    expect(await stored()).toMatchObject({
      price: 50000,
      location: listing.location,
    });
  });

  test('otherwise the form asks for the place', async () => {
    await launchApp({ user: seller });
    await editFromFeed();
    screen.getByRole('button', { name: /^Location: Choose/ });
  });
});
