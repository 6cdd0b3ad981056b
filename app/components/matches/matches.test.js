import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, startServer, TARIFA } from '../../testing';

let server;
beforeAll(async () => {
  server = await startServer({ MAX_POSTS_PER_DAY: '50' });
});
afterAll(() => server.close());

async function riderWithMatches(category, count) {
  const rider = await server.signUp();
  await rider.publish({ type: 'wanted', category, title: 'Anything goes' });
  const seller = await server.signUp();
  const offers = [];
  while (offers.length < count) {
    offers.push(await seller.publish({ category, title: 'Good gear' }));
  }
  await server.runJobs();
  return { rider, seller, offers };
}

test('matches count as seen only once the last new one has loaded', async () => {
  const { rider } = await riderWithMatches('kite', 23);
  const unseen = async () => (await rider.get('/me/matches/unseen')).total;
  await launchApp({ user: rider, place: TARIFA, link: '/matches' });
  await screen.findAllByText(/^New · Fits/);
  expect(await unseen()).toBe(23);

  // The end is reached while the first page is being fetched again.
  const list = screen.getByTestId('matches');
  await act(async () => {
    list.props.refreshControl.props.onRefresh();
    fireEvent(list, 'endReached');
  });
  await waitFor(async () => expect(await unseen()).toBe(0));
});

test('the count drops gear that has gone as soon as Profile is opened again', async () => {
  const { rider, seller, offers } = await riderWithMatches('wing', 2);
  const openTab = async name =>
    fireEvent.press(await screen.findByRole('tab', { name }));
  await launchApp({ user: rider, place: TARIFA, link: '/profile' });
  await screen.findByText('2 new matches');
  await openTab(/Feed/);
  await seller.delete(`/listings/${offers[0].id}`);
  await openTab(/Profile/);
  await screen.findByText('1 new match');
});
