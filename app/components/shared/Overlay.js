import { useLayoutEffect, useRef } from 'react';
import { Keyboard, Modal } from 'react-native';
import { useTheme } from '../../context/theme';
import { KeepInView } from './FormScroll';
import ToastHost from './ToastHost';
import { OverlayBack } from './useBackButton';

// KeyboardAvoidingView makes no room for a keyboard that was open before it.
// This comes ahead of the content, so that a field there can take the focus.
function KeyboardCloser() {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return null;
}

/** A window above the screens: a whole page, or with `transparent` the ground for a sheet or dialog. */
export default function Overlay({
  visible,
  label,
  transparent = false,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const back = useRef(null);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent={transparent}
      backdropColor={colors.page}
      animationType={transparent ? 'fade' : 'slide'}
      aria-label={label}
      visible={Boolean(visible)}
      onRequestClose={() => (back.current ?? onClose)()}
    >
      <KeyboardCloser />
      <OverlayBack value={back}>
        <KeepInView value={null}>{children}</KeepInView>
      </OverlayBack>
      {Boolean(visible) && <ToastHost />}
    </Modal>
  );
}
