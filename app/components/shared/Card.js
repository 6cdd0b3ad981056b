import { View } from 'react-native';
import useStyles from './Card.styles';
import Text from './Text';

export default function Card({ title, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title && (
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
