import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'node:events';
import { Platform } from 'react-native';
import { WebSocketServer } from 'ws';
import { phone } from '../testing/native/phone';
import { state } from '../testing/native/state';
import { clearSecret, readSecret, writeSecret } from './keychain';
import { availableProviders, signInWith } from './socialSignIn';
import { openSocket } from './socket';
import { requestTracking, trackingStatus } from './tracking';

const ios = Platform.OS === 'ios';

beforeEach(phone.reset);

test('a secret is kept until it is cleared', async () => {
  await writeSecret('tokens');
  expect(await readSecret()).toBe('tokens');
  await clearSecret();
  expect(await readSecret()).toBeNull();
});

test('a secret from before a reinstall is wiped', async () => {
  await writeSecret('tokens');
  await AsyncStorage.clear();
  expect(await readSecret()).toBeNull();
  expect(state.keychain.size).toBe(0);
});

test('a secret that can no longer be decrypted counts as none', async () => {
  await writeSecret('tokens');
  jest.spyOn(state.keychain, 'get').mockImplementation(() => {
    throw new Error('Could not decrypt data');
  });
  expect(await readSecret()).toBeNull();
});

test('a provider is offered only where it can work', () => {
  const config = { google: { webClientId: 'web' }, apple: { clientId: 'app' } };
  expect(availableProviders(config)).toEqual(ios ? ['apple'] : ['google']);
  expect(availableProviders({})).toEqual([]);
});

test.each([
  ['google', { token: 'jwt' }],
  ['apple', { token: 'jwt', nonce: 'n' }],
])('%s gives its token, or null on cancel', async (provider, proof) => {
  const config = { google: { webClientId: 'web' }, apple: {} };
  expect(await signInWith(provider, config)).toBeNull();
  phone.setSocialToken(proof);
  expect(await signInWith(provider, config)).toEqual(proof);
});

test('only iOS has a tracking prompt', async () => {
  phone.setTrackingPermission('undecided', { answer: 'granted' });
  expect(await trackingStatus()).toBe(ios ? 'undecided' : 'no_prompt');
  expect(await requestTracking()).toBe(ios ? 'granted' : 'no_prompt');
});

test('a socket carries the token in a header, and drops with the network', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const open = () =>
    openSocket(`ws://127.0.0.1:${server.address().port}/ws`, 'jwt');
  const closeCode = socket =>
    new Promise(resolve => (socket.onclose = event => resolve(event.code)));
  const socket = open();
  const [[, handshake]] = await Promise.all([
    once(server, 'connection'),
    once(socket, 'open'),
  ]);
  phone.setOnline(false);
  const codes = await Promise.all([socket, open()].map(closeCode));
  server.close();
  expect(handshake.headers.authorization).toBe('Bearer jwt');
  expect(codes).toEqual([1006, 1006]);
});
