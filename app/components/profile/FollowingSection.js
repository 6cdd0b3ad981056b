import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useFollowedGear, useFollowedPeople } from '../../hooks/useFollowing';
import { useOpenProfile } from '../../hooks/usePeople';
import { Avatar, EmptyState, ListingGrid, Text, Touchable } from '../shared';
import useStyles from './FollowingSection.styles';

function FollowedPerson({ user }) {
  const styles = useStyles();
  const open = useOpenProfile();
  return (
    <Touchable onPress={() => open(user)} style={styles.person}>
      <Avatar user={user} size={56} />
      <Text variant="small" color="text" center numberOfLines={1}>
        {user.displayName}
      </Text>
    </Touchable>
  );
}

const renderPerson = ({ item }) => <FollowedPerson user={item} />;

export default function FollowingSection({ header }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const people = useFollowedPeople();
  const gear = useFollowedGear();
  const followsAnyone = people.items.length > 0;
  const words = `people.own.${followsAnyone ? 'noFollowedGear' : 'noFollows'}`;
  const noteOf = useCallback(
    ({ isNew, owner }) =>
      isNew && t('people.own.newFrom', { name: owner.displayName }),
    [t],
  );
  const findPeople = () =>
    navigation.navigate('FeedTab', {
      screen: 'People',
      initial: false,
      pop: true,
    });

  return (
    <ListingGrid
      list={{ ...gear, isLoading: gear.isLoading || people.isLoading }}
      noteOf={noteOf}
      header={
        <>
          {header}
          {followsAnyone && (
            <FlatList
              horizontal
              role="group"
              aria-label={t('people.own.followed')}
              data={people.items}
              renderItem={renderPerson}
              onEndReached={people.loadMore}
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.people}
            />
          )}
          {gear.items.length > 0 && (
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              style={styles.heading}
            >
              {t('people.own.newestGear')}
            </Text>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="people-outline"
          title={t(words)}
          text={t(`${words}Text`)}
          actions={[{ title: t('people.own.findPeople'), onPress: findPeople }]}
        />
      }
    />
  );
}
