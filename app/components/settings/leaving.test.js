import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { launchApp, phone, startServer, TARIFA } from '../../testing';
import { fillForm, keptPhotos, press, type } from '../../testing/posting';

let server;
let ana;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ana = await server.signUp({ displayName: 'Ana Levante', homeSpot: TARIFA });
});
afterEach(() => jest.restoreAllMocks());

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));

/** Leaves a draft with a photo, a queued message and typed text on the phone, and opens Settings. */
async function leaveTraces() {
  const { id } = await (await server.signUp()).publish();
  await launchApp({ user: ana });
  await fillForm();
  await launchApp({ link: `/l/${id}` });
  await screen.findByRole('button', { name: 'Message' });
  act(() => phone.setOnline(false));
  await press('Message');
  await press('Still available?');
  await type('Write a message', 'Half a thought');
  await waitFor(async () =>
    expect(await everythingStored()).toMatch(/Still available/),
  );
  await launchApp({ link: '/settings' });
  await screen.findByText('Delete account');
}

async function deleteAccount() {
  act(() => phone.setOnline(true));
  await press('Delete account');
  await press('Delete for good');
}

const expectNoTraces = () =>
  waitFor(async () => {
    expect(await everythingStored()).not.toMatch(
      /account:|Ana Levante|Core XR7|Still available|Half a thought/,
    );
    expect(keptPhotos()).toEqual([]);
  });

test('deleting the account clears the phone of it, even past a damaged record', async () => {
  await leaveTraces();
  await AsyncStorage.setItem(`kitegear:account:${ana.id}:outbox:torn`, '{"ver');
  await deleteAccount();
  await screen.findByText('Your account is deleted.');
  await expectNoTraces();
  expect(NativeModules.FastImageView.clearDiskCache).toHaveBeenCalled();
});

test('a deletion whose reply is lost clears the phone too', async () => {
  await leaveTraces();
  const { exchange } = XMLHttpRequest.prototype;
  jest
    .spyOn(XMLHttpRequest.prototype, 'exchange')
    .mockImplementation(async function (body) {
      const isDeletion = this.method === 'DELETE';
      await exchange.call(this, body);
      if (isDeletion) {
        this.status = 0;
        throw new Error('The reply was lost');
      }
    });
  await deleteAccount();
  await expectNoTraces();
});

test('an ended sign-in leaves its search to nobody else', async () => {
  await launchApp({ user: ana, place: TARIFA, link: '/search' });
  const field = await screen.findByLabelText('Search gear');
  fireEvent.changeText(field, 'birthday present');
  fireEvent(field, 'submitEditing');
  await waitFor(async () =>
    expect(await everythingStored()).toMatch(/birthday/),
  );
  await ana.post('/auth/sign-out', {});
  await screen.findByLabelText('E-mail');
  expect(
    await AsyncStorage.getItem('kitegear:account:visitor:searches'),
  ).not.toEqual(expect.stringMatching(/birthday/));
});

test('an ended sign-in closes a changed profile without a question', async () => {
  await launchApp({ user: ana, link: '/profile/edit' });
  fireEvent.changeText(await screen.findByDisplayValue('Ana Levante'), 'Ann');
  await ana.post('/auth/sign-out', {});
  await screen.findByLabelText('E-mail');
  expect(screen.queryByTestId('confirm-dialog')).toBeNull();
});

test('a setting that the phone cannot store says so', async () => {
  await launchApp({ link: '/settings' });
  await screen.findByRole('radio', { name: 'Dark' });
  phone.fillStorage();
  await press('Dark', 'radio');
  await screen.findByText(/could not store/);
});
