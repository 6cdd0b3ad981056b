import { View } from 'react-native';
import { Text, Touchable } from '../shared';
import useStyles from './MyListings.styles';

/** The frame of a row in My listings. `right` is a button of its own. */
export default function OwnRow({
  thumb,
  title,
  onPress,
  right,
  children,
  testID,
}) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.row} testID={testID}>
        <Touchable onPress={onPress} style={styles.rowMain}>
          {thumb}
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            {children}
          </View>
        </Touchable>
        {right}
      </View>
    </View>
  );
}
