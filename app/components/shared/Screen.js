import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/theme';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import FormScroll from './FormScroll';
import useStyles from './Screen.styles';

const BottomRoom = createContext(0);

/** The padding that keeps the end of a list clear of the tab bar and the home bar. */
export const useBottomRoom = () => useContext(BottomRoom);

export default function Screen({
  header,
  footer,
  scroll,
  wide,
  padded = scroll,
  scrollRef,
  style,
  children,
}) {
  const styles = useStyles();
  const { size, space } = useTheme();
  const insets = useSafeAreaInsets();
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const covered = insets.bottom + (underTabBar ? size.tabBar + space.xl : 0);
  const keyboardShown = useKeyboardShown();
  const edge = (keyboardShown ? 0 : covered) + space.md;
  const room = footer ? space.lg : edge;
  // A large Android screen turns whatever the manifest says, and its camera is then at one side.
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const column = [!wide && styles.column, padded && styles.padded];

  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, sides]}>
      {header}
      <BottomRoom.Provider value={room}>
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            contentContainerStyle={[column, { paddingBottom: room }, style]}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={[styles.body, column, style]}>{children}</View>
        )}
      </BottomRoom.Provider>
      {footer && (
        <View style={[styles.footer, { paddingBottom: edge }]}>
          <View style={[styles.column, styles.footerColumn]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
