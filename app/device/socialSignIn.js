import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

async function signInWithGoogle({ webClientId, iosClientId }) {
  GoogleSignin.configure({
    webClientId,
    iosClientId: iosClientId ?? undefined,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Otherwise Android reuses the last account without asking.
  await GoogleSignin.signOut();
  const { type, data } = await GoogleSignin.signIn();
  if (type !== 'success') {
    return null;
  }
  // The server takes a token once, so Android must not hand this one over again.
  await GoogleSignin.clearCachedAccessToken(data.idToken).catch(console.warn);
  return { token: data.idToken };
}

async function signInWithApple() {
  try {
    // The library draws the nonce; Apple's token carries its SHA-256 in hex.
    const { identityToken, nonce } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    return { token: identityToken, nonce };
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

const PROVIDERS = {
  apple: {
    works: () => Platform.OS === 'ios' && appleAuth.isSupported,
    signIn: signInWithApple,
  },
  google: {
    works: ({ webClientId, iosClientId }) =>
      Platform.OS === 'ios' ? iosClientId : webClientId,
    signIn: signInWithGoogle,
  },
};

/** The providers that the server is set up for and this phone can use. */
export const availableProviders = config =>
  Object.keys(PROVIDERS).filter(
    name => config?.[name] && PROVIDERS[name].works(config[name]),
  );

/** Gives `{token, nonce?}` for the server, or null if the user backs out. */
export const signInWith = (provider, config) =>
  PROVIDERS[provider].signIn(config[provider]);
