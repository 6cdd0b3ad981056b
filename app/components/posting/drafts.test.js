import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { DAY } from '../../../rules/limits';
import { launchApp, phone, quitApp, startServer, TARIFA } from '../../testing';
import {
  addPhotos,
  choose,
  clearTemporaryFiles,
  fillForm,
  keptPhotos,
  loseKeptPhotos,
  press,
  type,
  valueOf,
} from '../../testing/posting';

const POSTED = '“Core XR7 9qm 2021” is now online.';

let server;
let seller;
beforeAll(async () => {
  server = await startServer({ MAX_POSTS_PER_DAY: '2' });
});
afterAll(() => server.close());

const restart = user => launchApp({ user, link: '/profile' });
const listings = () => seller.getAll('/me/listings');

beforeEach(async () => {
  seller = await server.signUp({ homeSpot: TARIFA });
  await restart(seller);
});

async function publishOffline() {
  act(() => phone.setOnline(false));
  await press('Publish');
  await screen.findByText(/It will post when you are online/);
}

async function openDraft() {
  await choose('Drafts (1)');
  fireEvent.press(
    within(await screen.findByTestId('own-draft')).getByText(/Core/),
  );
  await screen.findByLabelText('Title');
}

test('a draft has its photos after the phone clears its temporary files', async () => {
  act(() => phone.setOnline(false));
  await fillForm({ photos: 2 });
  await publishOffline();
  quitApp();
  expect(clearTemporaryFiles()).toHaveLength(2);
  phone.setOnline(true);
  await restart();
  await screen.findByText(POSTED);
  expect(await listings()).toMatchObject([{ photos: [{}, {}] }]);
});

test('photos that the server has dropped are sent again from the draft', async () => {
  await fillForm();
  await screen.findByTestId('photo-up');
  await publishOffline();
  await server.clock.advance(8 * DAY);
  await server.runJobs();
  act(() => phone.setOnline(true));
  await screen.findByText(POSTED);
  const [{ photos }] = await listings();
  expect((await seller.call('GET', photos[0].url)).status).toBe(200);
});

test('over the daily limit the form warns, the draft waits, and it goes at the next start', async () => {
  await seller.publish();
  await seller.publish();
  await press('Post');
  await screen.findByText(/You have reached today’s posting limit/);
  await press('Close');
  await fillForm();
  await press('Publish');
  await screen.findByText(/Saved as a draft. It can post after/);
  await choose('Drafts (1)');
  await screen.findByText(
    /You can post 2 listings in 24 hours. This one goes when/,
  );

  quitApp();
  await server.clock.advance(DAY);
  await restart();
  await screen.findByText(POSTED);
  expect(await listings()).toHaveLength(3);
});

test('a waiting draft is not published while it is open, nor after a change', async () => {
  await fillForm();
  await publishOffline();
  await openDraft();
  act(() => phone.setOnline(true));
  await screen.findByTestId('photo-up');
  await screen.findByText(/You can post 2 more listings/);
  await type('Price', '55');

  await restart();
  await choose('Drafts (1)');
  await screen.findByText(/^Draft, edited/);
  expect(await listings()).toEqual([]);
});

test('a refusal shows in My listings with its reason, and the draft can be put right', async () => {
  act(() => phone.setOnline(false));
  await fillForm();
  await publishOffline();
  loseKeptPhotos();
  act(() => phone.setOnline(true));
  await screen.findByText('1 draft was not accepted.');
  await press('Show');
  await screen.findByText(/^Not posted: A photo is no longer on this device/);

  await openDraft();
  await press('Remove photo 1');
  await addPhotos(1);
  await press('Publish');
  await screen.findByRole('button', { name: 'Mark sold' });
});

test('a draft outlives a restart, is hidden from other accounts, and takes its photos with it', async () => {
  await fillForm({ photos: 2 });
  await press('Remove photo 2');
  await waitFor(() => expect(keptPhotos()).toHaveLength(1));

  await restart(await server.signUp());
  await choose('Drafts');
  await screen.findByText('No drafts');

  await restart(seller);
  await press('Post');
  await press('Continue');
  await waitFor(() => expect(valueOf('Price')).toBe('600'));
  await press('Discard draft');
  await press('Discard');
  await screen.findByRole('radio', { name: 'Drafts' });
  await waitFor(() => expect(keptPhotos()).toEqual([]));
});

test('Publish waits for a photo that is still being shrunk', async () => {
  act(() => phone.setOnline(false));
  await fillForm();
  const before = keptPhotos().length;
  const release = phone.holdPicker();
  phone.queuePickedPhotos(1);
  await press('Choose photos');
  await screen.findByRole('button', { name: 'Publish', disabled: true });
  release();
  await screen.findByRole('button', { name: 'Publish', disabled: false });
  await publishOffline();
  expect(keptPhotos()).toHaveLength(before + 1);
  act(() => phone.setOnline(true));
  await screen.findByText(POSTED);
});

test('closing the form does not call a draft saved that the phone refused', async () => {
  await press('Post');
  phone.fillStorage();
  await type('Title', 'Core XR7');
  await screen.findByText(/cannot store your draft/);
  await press('Close');
  const toast = within(await screen.findByTestId('toast'));
  await toast.findByText(/cannot store your draft/);
});

test('a form that was emptied again leaves no draft', async () => {
  await press('Post');
  await type('Title', 'Core XR7');
  await screen.findByRole('button', { name: 'Discard draft' });
  await type('Title', '');
  await press('Close');
  await choose('Drafts');
  await screen.findByText('No drafts');
});

test('a waiting draft can be copied, and counts toward the daily limit', async () => {
  await seller.publish();
  await fillForm();
  await screen.findByText('You can post 1 more listing today.');
  await publishOffline();
  await press('Post');
  await screen.findByText(/Your waiting drafts use up today’s posts/);
  await press('Copy');
  await press('12 m²');
  expect(['Title', 'Price'].map(valueOf)).toEqual([
    'Core XR7 12 m² 2021',
    '600',
  ]);
  screen.getByText('Photos (0/8)');
});
