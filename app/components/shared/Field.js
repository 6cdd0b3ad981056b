import { View } from 'react-native';
import useStyles from './Field.styles';
import Text from './Text';

/** The label above any input, and its error or hint below. */
export default function Field({ label, hint, error, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
