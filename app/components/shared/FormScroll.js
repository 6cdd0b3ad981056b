import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';

const ROOM_ABOVE = 8;
// For the suggestions or the error that may appear under a field.
const ROOM_BELOW = 72;

/** `keepInView(view)`, for the field that has the focus. It returns the way to stop. */
export const KeepInView = createContext(null);

/**
 * A ScrollView that keeps the focused TextField in view. The phones do so only for the line
 * being typed, and iOS before the keyboard has pushed a footer over it.
 */
export default function FormScroll({ ref, children, ...props }) {
  const scroll = useRef(null);
  const field = useRef(null);
  const shown = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroll.current);

  const reveal = useCallback(() => {
    field.current?.measureLayout(
      scroll.current.getInnerViewRef(),
      (x, y, width, fieldHeight) => {
        const { top, height } = shown.current;
        const showingEnd = y + fieldHeight + ROOM_BELOW - height;
        const target = Math.min(Math.max(top, showingEnd), y - ROOM_ABOVE);
        if (height > 0 && target !== top) {
          scroll.current?.scrollTo({ y: Math.max(0, target) });
        }
      },
    );
  }, []);

  const keepInView = useCallback(
    view => {
      field.current = view;
      reveal();
      return () => {
        // The next field may have got the focus before this one heard of losing it.
        if (field.current === view) {
          field.current = null;
        }
      };
    },
    [reveal],
  );

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        shown.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        const shrank = layout.height < shown.current.height;
        shown.current.height = layout.height;
        if (shrank) {
          reveal();
        }
      }}
      {...props}
    >
      <KeepInView value={keepInView}>{children}</KeepInView>
    </ScrollView>
  );
}
