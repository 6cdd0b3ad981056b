import { Platform } from 'react-native';

// Where an emulator or simulator finds `npm start` on the same computer.
const LOCAL_SERVER = Platform.select({
  android: 'http://10.0.2.2:4000',
  ios: 'http://localhost:4000',
});

/** The server's address, with no closing slash. Fixed when the app is bundled. */
export const serverUrl = () =>
  (process.env.KITEGEAR_SERVER_URL || LOCAL_SERVER).replace(/\/+$/, '');

/** The addresses that open the app, for React Navigation's `linking`. */
export const linkPrefixes = () => ['kitegear://', serverUrl()];
