import { StyleSheet } from 'react-native';

// React Native dropped this name, but the toast and photo viewer libraries
// still spread it into their styles as they load.
StyleSheet.absoluteFillObject = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
};
