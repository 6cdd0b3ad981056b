import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance, Linking, Platform } from 'react-native';
import { launchApp, phone, startServer, TARIFA } from '../../testing';

let server, ana, listing;
beforeAll(async () => {
  server = await startServer({ DEMO: '0' });
  ana = await server.signUp({ displayName: 'Ana' });
  listing = await ana.publish({ title: 'Rebel 9 m with bag' });
});
afterAll(() => server.close());

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const heading = name => screen.findByRole('heading', { name });

describe('a link', () => {
  test('that starts a busy phone opens its listing, with the Feed behind it', async () => {
    Linking.getInitialURL.mockImplementationOnce(
      () =>
        new Promise(resolve =>
          setTimeout(resolve, 400, `kitegear://l/${listing.id}`),
        ),
    );
    await launchApp();
    await heading(listing.title);
    await press('Back');
    await screen.findByRole('tab', { name: 'Map' });
  });

  test("to the server's own address opens in the running app", async () => {
    await launchApp();
    await phone.openLink(`${process.env.KITEGEAR_SERVER_URL}/u/${ana.user.id}`);
    await heading('Ana');
  });
});

describe('back from the background', () => {
  test('the app learns of a network that returned meanwhile', async () => {
    await launchApp({ place: TARIFA });
    phone.setOnline(false);
    await screen.findByText('Offline');
    await phone.setAppState('background');
    phone.setOnline(true, { unheard: true });
    await phone.setAppState('active');
    await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
  });

  test('Near me works once the system settings allow it', async () => {
    phone.setLocationPermission('denied');
    await launchApp({ link: '/place' });
    // Android admits to a block only when asked.
    await press(/^Near me/);
    await press(/settings/i);
    await waitFor(() => expect(phone.timesSettingsOpened()).toBe(1));
    await phone.setAppState('background');
    phone.setLocationPermission('granted');
    await phone.setAppState('active');
    await screen.findByRole('button', { name: /^Near me/, disabled: false });
  });
});

test("the system's own dialogs follow the chosen appearance", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp({ link: '/settings' });
  await press('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

if (Platform.OS === 'android') {
  describe('the Back button', () => {
    const searchField = () => screen.findByLabelText(/^Search/);

    test('leaves the pin map for the list of places, and then the picker', async () => {
      await launchApp({ link: '/place' });
      await press(/pin/);
      await screen.findByText(/^Tap the map/);
      await phone.pressBack();
      await searchField();
      await phone.pressBack();
      await screen.findByRole('tab', { name: 'Map' });
    });

    test("does the same in a form's place chooser", async () => {
      await launchApp({ user: ana, link: '/profile/edit' });
      await press(/Tarifa|home spot/i);
      await press(/pin/);
      await screen.findByText(/^Tap the map/);
      await phone.pressBack();
      await searchField();
      await phone.pressBack();
      expect(screen.queryByLabelText(/^Search/)).toBeNull();
      await heading('Edit profile');
    });
  });
}
