import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, startServer, TARIFA } from '../../testing';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('check 12: three reports hide a listing, and its owner sees why', async () => {
  const owner = await server.signUp();
  const { id } = await owner.publish();
  for (const reason of ['sold', 'other']) {
    await (await server.signUp()).post(`/listings/${id}/report`, { reason });
  }
  await launchApp({
    user: await server.signUp(),
    place: TARIFA,
    link: `/l/${id}`,
  });
  await press('Report this listing');
  await press(/Scam or fraud/, 'radio');
  await press('Send report');
  await screen.findByText(/A moderator will look at it/);
  expect((await owner.get(`/listings/${id}`)).status).toBe('hidden');

  await launchApp();
  await screen.findByText('No gear here yet');
  await launchApp({ user: owner, link: `/l/${id}` });
  await screen.findByText(/Reported as: .*Scam or fraud/);
});
