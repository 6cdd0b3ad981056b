// What the system tells a running app: its state, links, the keyboard and Android's Back button.
import { act, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Linking,
  Modal,
  Platform,
} from 'react-native';
import { state } from './state';

const emit = (name, event) => act(() => DeviceEventEmitter.emit(name, event));

export function installSystem() {
  AppState.addEventListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(`appState:${name}`, listener),
  );
  Linking.addEventListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
  );
  AccessibilityInfo.isScreenReaderEnabled.mockImplementation(
    async () => state.screenReader,
  );
}

export const system = {
  /** 'background' or 'active'. */
  setAppState: appState => emit('appState:change', appState),

  openLink: url => emit('url', { url }),

  setScreenReader(isOn) {
    state.screenReader = isOn;
  },

  /** The keyboard rises until its upper edge is `screenY` points down the screen. */
  showKeyboard: screenY =>
    emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: {
        screenX: 0,
        screenY,
        width: 390,
        height: 844 - screenY,
      },
    }),

  /** Android only. An open Modal takes the button before the app hears of it. */
  pressBack() {
    const modal = screen
      .UNSAFE_queryAllByType(Modal)
      .findLast(({ props }) => props.visible !== false);
    return modal
      ? act(() => modal.props.onRequestClose())
      : emit('hardwareBackPress');
  },
};
