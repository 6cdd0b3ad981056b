import { View } from 'react-native';
import { useNarrowScreen } from '../../hooks/useNarrowScreen';
import { useOpenProfile } from '../../hooks/usePeople';
import { Avatar, Text, Touchable } from '../shared';
import useStyles, { AVATAR_SIZE } from './PersonCard.styles';

/** A card that opens a profile. `children` are the lines under the name; `action` stands at the right, or below where room is short. */
export default function PersonCard({ user, action, footer, children }) {
  const styles = useStyles();
  const open = useOpenProfile();
  const isCramped = useNarrowScreen();
  return (
    <View testID="person-card" style={styles.card}>
      <View style={isCramped ? styles.stacked : styles.top}>
        <Touchable
          onPress={() => open(user)}
          disabled={user.deleted}
          style={[styles.person, !isCramped && styles.grows]}
        >
          <Avatar user={user} size={AVATAR_SIZE} />
          <View style={styles.grows}>
            <Text weight="700" numberOfLines={2}>
              {user.displayName}
            </Text>
            {children}
          </View>
        </Touchable>
        {action && <View style={isCramped && styles.below}>{action}</View>}
      </View>
      {footer}
    </View>
  );
}
