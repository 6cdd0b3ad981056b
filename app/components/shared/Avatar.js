import { View } from 'react-native';
import useStyles from './Avatar.styles';
import Icon from './Icon';
import Photo from './Photo';
import Text from './Text';

function initialsOf(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

export default function Avatar({ user, size = 44 }) {
  const styles = useStyles();
  const frame = { width: size, height: size };
  const lettering = { fontSize: size * 0.36, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      {user?.displayName ? (
        <Text
          color="accent"
          weight="700"
          allowFontScaling={false}
          style={lettering}
        >
          {initialsOf(user.displayName)}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="accent" />
      )}
      {Boolean(user?.avatarUrl) && (
        <Photo url={user.avatarUrl} style={[styles.photo, frame]} />
      )}
    </View>
  );
}
