import { View } from 'react-native';
import useStyles from './Field.styles';
import Text from './Text';
import { useAnnounce } from './useAnnounce';

/** The label above any input, and its error or hint below. */
export default function Field({ ref, label, hint, error, children, style }) {
  const styles = useStyles();
  useAnnounce(error);
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
