import { View } from 'react-native';
import { useOpenProfile } from '../../hooks/usePeople';
import { Avatar, Text, Touchable } from '../shared';
import useStyles from './PersonCard.styles';

/** A card that opens a profile. `children` are the lines under the name; `action` stands at the right. */
export default function PersonCard({ user, action, footer, children }) {
  const styles = useStyles();
  const open = useOpenProfile();
  return (
    <View testID="person-card" style={styles.card}>
      <View style={styles.top}>
        <Touchable onPress={() => open(user)} style={styles.person}>
          <Avatar user={user} size={48} />
          <View style={styles.texts}>
            <Text weight="700" numberOfLines={2}>
              {user.displayName}
            </Text>
            {children}
          </View>
        </Touchable>
        {action}
      </View>
      {footer}
    </View>
  );
}
