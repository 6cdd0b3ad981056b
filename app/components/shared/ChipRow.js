import { ScrollView, View } from 'react-native';
import useStyles from './ChipRow.styles';
import Text from './Text';

/** Chips in one line that scrolls from edge to edge, or with `wrap` in several lines. */
export default function ChipRow({ label, wrap, children, style, scrollRef }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={style}>
      {label && (
        <Text variant="caption" weight="600" style={!wrap && styles.inset}>
          {label}
        </Text>
      )}
      {wrap ? (
        <View style={[styles.chips, styles.wrapped]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.chips, styles.inset]}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}
