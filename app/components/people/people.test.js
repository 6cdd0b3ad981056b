import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp, phone, startServer, TARIFA } from '../../testing';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const find = (name, role = 'button') => screen.findByRole(role, { name });
const press = async (name, role) => fireEvent.press(await find(name, role));
const FAR_AWAY = { name: 'Perth', lat: -32, lng: 116 };

test('check 10: a blocked user cannot message, and no longer sees the listings', async () => {
  const ana = await server.signUp({ displayName: 'Ana' });
  const ben = await server.signUp({ displayName: 'Ben' });
  await ana.publish({ title: 'Ana’s old kite' });
  await launchApp({ user: ben, place: TARIFA });
  await screen.findByText('Ana’s old kite');

  await launchApp({ user: ana, place: TARIFA, link: `/u/${ben.id}` });
  await press('More');
  await press('Block');
  await screen.findByText('Block Ben?');
  await press('Block');
  await screen.findByText('You blocked Ben');

  await launchApp({ user: ben, place: TARIFA, link: `/u/${ana.id}` });
  await screen.findByText('No gear listed');
  await press('Message');
  await screen.findByText('You cannot contact this person.');
  expect(await ana.getAll('/conversations')).toEqual([]);
  await press('Back');
  await press('Back');
  await screen.findByText('No gear here yet');
  expect(screen.queryByText('Ana’s old kite')).toBeNull();
});

test('Follow shows at once and rolls back offline; quick taps end as the last one', async () => {
  const shop = await server.signUp({ displayName: 'Wind Shop' });
  const cleo = await server.signUp();
  const { id } = await shop.publish({ location: FAR_AWAY });
  await launchApp({ user: cleo, place: TARIFA, link: `/l/${id}` });
  await find('Follow Wind Shop');

  act(() => phone.setOnline(false));
  await press('Follow Wind Shop');
  await screen.findByText(/Kite Gear cannot be reached/);
  await find('Follow Wind Shop');

  act(() => phone.setOnline(true));
  await press('Follow Wind Shop');
  await press('Following Wind Shop');
  await press('Follow Wind Shop');
  await find('Following Wind Shop');
  await waitFor(async () =>
    expect(await cleo.get('/me/follows/ids')).toEqual({ ids: [shop.id] }),
  );
});

test('Call dials the number that a school shows', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const school = await server.signUp({
    kind: 'school',
    homeSpot: FAR_AWAY,
    phone: '+49 (0)171 123-456',
    showPhone: true,
  });
  const { id } = await school.publish({ location: FAR_AWAY });
  await launchApp({
    user: await server.signUp(),
    place: TARIFA,
    link: `/l/${id}`,
  });
  await press('Call');
  expect(openURL).toHaveBeenCalledWith('tel:+49171123456');
});

test('a denied camera leads to the settings, and a library photo becomes the avatar', async () => {
  const dana = await server.signUp();
  phone.setCameraPermission('denied');
  await launchApp({ user: dana, place: TARIFA });
  await press('Profile', 'tab');
  await press('Edit profile');
  await press('Add a photo');
  await press(/Take a photo/);
  await press('Open settings');
  expect(phone.timesSettingsOpened()).toBe(1);

  await phone.queuePickedPhotos(1);
  await press('Add a photo');
  await press(/Choose from library/);
  await find('Change photo');
  await press('Save changes');
  await screen.findByText('Profile saved');
  expect((await dana.get('/me')).avatarUrl).toEqual(expect.any(String));
});

test('Save waits for an avatar that is still being shrunk', async () => {
  const eva = await server.signUp();
  await launchApp({ user: eva, link: '/profile/edit' });
  const release = phone.holdPicker();
  phone.queuePickedPhotos(1);
  await press('Add a photo');
  await press(/Choose from library/);
  await screen.findByRole('button', { name: 'Save changes', disabled: true });
  release();
  await find('Change photo');
  await press('Save changes');
  await screen.findByText('Profile saved');
  expect((await eva.get('/me')).avatarUrl).toEqual(expect.any(String));
});
