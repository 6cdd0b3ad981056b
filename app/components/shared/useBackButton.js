import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A ref to what Back does in the Overlay around, if that is not to close it. */
export const OverlayBack = createContext(null);

/** Gives Android's Back button to `onBack`, if there is one, while its screen is on top. */
export function useBackButton(onBack) {
  const navigation = useNavigation();
  const overlay = useContext(OverlayBack);
  const goBack = useEffectEvent(() => onBack());
  const isWanted = Boolean(onBack);

  useEffect(() => {
    if (!isWanted) {
      return;
    }
    // An open Modal gets the button itself, and BackHandler hears nothing.
    if (overlay) {
      overlay.current = () => goBack();
      return () => (overlay.current = null);
    }
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        const isOnTop = navigation.isFocused();
        if (isOnTop) {
          goBack();
        }
        return isOnTop;
      });
      return () => listener.remove();
    }
  }, [isWanted, navigation, overlay]);
}
