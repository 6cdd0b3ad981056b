import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CATEGORIES } from '../../../rules/gear/catalogue';
import { isBusiness } from '../../../rules/schemas/account';
import { useOpenProfile } from '../../hooks/usePeople';
import { GearIcon, Icon, RatingSummary, Text } from '../shared';
import useStyles from './DirectoryRow.styles';
import FollowButton from './FollowButton';
import PersonCard from './PersonCard';
import PlaceLine from './PlaceLine';

function Offers({ user }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const open = useOpenProfile();
  const { offers, wantedCount, activeCount } = user;
  return (
    // For the thumb only: keyboards and screen readers have the name's button.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => open(user)}
      style={styles.offers}
    >
      {CATEGORIES.filter(category => offers[category]).map(category => (
        <View key={category} style={styles.offer}>
          <GearIcon category={category} size={18} />
          <Text variant="caption" color="text">
            {t(`gear.count.${category}`, { count: offers[category] })}
          </Text>
        </View>
      ))}
      {wantedCount > 0 && (
        <View style={styles.offer}>
          <Icon name="search-outline" size={15} color="muted" />
          <Text variant="caption" color="text">
            {t('people.directory.wanted', { count: wantedCount })}
          </Text>
        </View>
      )}
      {activeCount === 0 && (
        <Text variant="caption">{t('people.directory.nothingListed')}</Text>
      )}
    </Pressable>
  );
}

function DirectoryRow({ user }) {
  const { t } = useTranslation();
  return (
    <PersonCard
      user={user}
      action={<FollowButton user={user} />}
      footer={<Offers user={user} />}
    >
      <Text variant="caption">
        <Text
          variant="caption"
          {...(isBusiness(user.kind) && { color: 'accent', weight: '600' })}
        >
          {t(`gear.kind.${user.kind}`)}
        </Text>
        {' · '}
        <RatingSummary user={user} />
      </Text>
      <PlaceLine place={user.place} distanceKm={user.distanceKm} />
    </PersonCard>
  );
}

export default memo(DirectoryRow);
