import Ionicons from '@react-native-vector-icons/ionicons/static';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function ViewerButton({ icon, label, onPress }) {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Ionicons name={icon} size={24} color="white" />
    </Pressable>
  );
}

/** The position and the close button, over a full-screen photo. */
export function PhotoViewerBar({ index, count, onClose, closeLabel }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <ViewerButton icon="close" label={closeLabel} onPress={onClose} />
      {count > 1 && (
        <Text style={styles.position}>{`${index + 1} / ${count}`}</Text>
      )}
    </View>
  );
}

// The viewer is black in both themes.
const SHADE = 'rgba(40, 40, 40, 0.75)';

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 12,
  },
  button: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SHADE,
  },
  pressed: { opacity: 0.6 },
  position: {
    color: 'white',
    fontWeight: '600',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: SHADE,
  },
});
