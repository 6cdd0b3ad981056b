import { createHash } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, phone, startServer } from '../../testing';
import { press, type } from '../../testing/posting';

const NONCE = 'drawn-by-the-library';
const isIos = Platform.OS === 'ios';

// What each library hands over on this platform.
const PROVIDERS = {
  Google: {
    claims: {
      iss: 'https://accounts.google.com',
      aud: 'web',
      ...(isIos ? { azp: 'ios', nonce: 'the SDK’s own' } : { azp: 'android' }),
    },
  },
  ...(isIos && {
    Apple: {
      nonce: NONCE,
      claims: {
        iss: 'https://appleid.apple.com',
        aud: 'apple',
        nonce: createHash('sha256').update(NONCE).digest('hex'),
      },
    },
  }),
};

let server;
beforeAll(async () => {
  server = await startServer({
    GOOGLE_WEB_CLIENT_ID: 'web',
    GOOGLE_IOS_CLIENT_ID: 'ios',
    APPLE_CLIENT_ID: 'apple',
  });
});
afterAll(() => server.close());

describe.each(Object.keys(PROVIDERS))('%s', provider => {
  const name = `Continue with ${provider}`;
  const { claims, nonce } = PROVIDERS[provider];
  const proof = async changes => ({
    token: await server.socialToken({ ...claims, ...changes }),
    nonce,
  });

  async function continueWith(answer) {
    phone.setSocialToken(answer);
    await press(name);
  }

  beforeEach(async () => {
    await launchApp();
    await press('Post');
  });

  test('a new rider gives a name and carries on', async () => {
    await continueWith(await proof());
    await type('Display name', 'Ana');
    await press('Continue');
    await screen.findByLabelText('Title');
  });

  test('a known address opens its account, which outlasts a restart', async () => {
    const email = `${provider}@gmail.com`;
    await server.signUp({ email, displayName: `Ben ${provider}` });
    await continueWith(await proof({ email, email_verified: true }));
    await screen.findByLabelText('Title');
    await launchApp({ link: '/profile' });
    await screen.findByRole('heading', { name: `Ben ${provider}` });
  });

  test('a failure and a refusal are explained, and backing out is no error', async () => {
    await continueWith(new Error('DEVELOPER_ERROR'));
    await screen.findByText(/That sign-in did not work/);

    await continueWith(await proof({ aud: 'another.app' }));
    await screen.findByText(/could not be verified/);

    await continueWith(null);
    await waitFor(() => {
      expect(screen.queryByText(/could not be verified/)).toBeNull();
      expect(screen.getByRole('button', { name })).toBeEnabled();
    });
    expect(screen.queryByText(/did not work/)).toBeNull();
  });
});
