import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import PlaceLine from '../people/PlaceLine';
import Standing from '../people/Standing';
import { Avatar, Text, Touchable } from '../shared';
import Bio from './Bio';
import useStyles from './ProfileSummary.styles';

function Count({ label, value, onPress }) {
  const styles = useStyles();
  const format = useFormat();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame accessible style={styles.count} {...(onPress && { onPress })}>
      <Text variant="title">
        {value === undefined ? '–' : format.number(value)}
      </Text>
      <Text variant="small" color={onPress && 'accent'}>
        {label}
      </Text>
    </Frame>
  );
}

/** The top of a profile. `contact` stands under the bio, and `children` are its buttons. */
export default function ProfileSummary({
  user,
  withKind,
  contact,
  onFollowers,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.band}>
      <View style={styles.column}>
        <View style={styles.identity}>
          <Avatar user={user} size={68} />
          <View style={styles.texts}>
            <Text role="heading" aria-level={2} variant="title">
              {user.displayName}
            </Text>
            <PlaceLine
              place={user.homeSpot ?? user.place}
              distanceKm={user.distanceKm}
            />
            <Standing long={!withKind} user={user} />
          </View>
        </View>
        {Boolean(user.bio) && <Bio text={user.bio} />}
        {contact}
        <View style={styles.counts}>
          <Count label={t('people.profile.active')} value={user.activeCount} />
          <Count label={t('people.profile.sold')} value={user.soldCount} />
          <Count
            label={t('people.profile.followerCount', {
              count: user.followerCount ?? 0,
            })}
            value={user.followerCount}
            onPress={onFollowers}
          />
        </View>
        <View style={styles.buttons}>{children}</View>
      </View>
    </View>
  );
}
