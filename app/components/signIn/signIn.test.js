import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, phone, startServer } from '../../testing';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function askForCode(email) {
  await press('Post');
  await type('E-mail', email);
  await press('Send code');
}

// The post form covers the tab bar, and is the only other screen that could be open.
const reachesPostForm = () =>
  waitFor(() => {
    expect(
      screen.queryByRole('heading', { name: /^(Sign in|Welcome)$/ }),
    ).toBeNull();
    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  });

test('a visitor who taps Post signs up, carries on, and stays signed in', async () => {
  await launchApp();
  await askForCode('ana@test.example');
  await type('Six-digit code', '123456');
  await screen.findByText(/That code is not right/);
  await type('Six-digit code', '000 000');

  await type('Display name', 'A');
  await press('Continue');
  expect(await screen.findByRole('alert')).toHaveTextContent(/2/);
  await type('Display name', 'Ana');
  await press('Continue');
  await reachesPostForm();
  const ana = await server.signUp({ email: 'ana@test.example' });
  expect(ana.user).toMatchObject({ displayName: 'Ana', kind: 'rider' });

  phone.setOnline(false);
  await launchApp();
  await press('Post');
  await reachesPostForm();
});

test('a school cannot finish without a base', async () => {
  await launchApp();
  await askForCode('school@test.example');
  await type('Six-digit code', '000000');
  await press('School', 'radio');
  await type('Business name', 'Levante School');
  await press('Continue');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A school or shop needs a base.',
  );
});

test('a code typed with no network can be sent again', async () => {
  await server.signUp({ email: 'ben@test.example' });
  await launchApp();
  await askForCode('ben@test.example');
  await screen.findByLabelText('Six-digit code');
  phone.setOnline(false);
  await type('Six-digit code', '000000');
  await screen.findByText(/cannot be reached/);
  phone.setOnline(true);
  await press('Try again');
  await reachesPostForm();
});

test('a sign-in that the server has ended leads back to Sign in', async () => {
  const user = await server.signUp();
  await user.post('/auth/sign-out', {});
  await launchApp({ user });
  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
});

test('a German phone opens a link in German', async () => {
  phone.setLocale('de-DE');
  await launchApp({ link: '/sign-in' });
  expect(
    await screen.findByRole('button', { name: 'Code senden' }),
  ).toBeEnabled();
});
