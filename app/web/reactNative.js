// react-native-web, plus the names that some libraries still import.
import { useColorScheme } from 'react-native-web';

export * from 'react-native-web';

// @react-navigation/stack uses this only where it exists.
export const InteractionManager = undefined;

// react-native-alert-notification reads these from a default export.
export default { useColorScheme, PlatformColor: () => undefined };
