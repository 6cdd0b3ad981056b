import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNewGearCount } from '../../hooks/useFollowing';
import { useMe } from '../../hooks/useMe';
import { useProfile } from '../../hooks/usePeople';
import { usePendingRatings } from '../../hooks/useRatings';
import { useRefreshProfileOnReturn } from '../../hooks/useRefreshProfileOnReturn';
import { useShare } from '../../hooks/useShare';
import MatchesBanner from '../matches/MatchesBanner';
import RateDeal from '../people/RateDeal';
import MyListings from '../posting/MyListings';
import {
  Header,
  IconButton,
  OfflineBanner,
  Screen,
  Segmented,
  SignInPrompt,
} from '../shared';
import ContactLine from './ContactLine';
import FollowingSection from './FollowingSection';
import OwnMenu from './OwnMenu';
import useStyles from './profile.styles';
import ProfileSummary from './ProfileSummary';
import SavedSection from './SavedSection';
import { EditProfileButton } from './UserButtons';

const SECTIONS = {
  listings: MyListings,
  saved: SavedSection,
  following: FollowingSection,
};

function OwnProfile({ me }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareUser } = useShare();
  const { data: profile } = useProfile(me.id);
  const [deal] = usePendingRatings();
  const newGear = useNewGearCount();
  const [section, setSection] = useState('listings');
  useRefreshProfileOnReturn();

  const Section = SECTIONS[section];
  const header = (
    <>
      <ProfileSummary
        withKind
        user={{ ...me, ...profile }}
        contact={<ContactLine me={me} />}
        onFollowers={() => navigation.navigate('Followers')}
      >
        <EditProfileButton />
        <IconButton
          variant="outline"
          icon="share-outline"
          label={t('people.profile.share')}
          onPress={() => shareUser(me)}
        />
      </ProfileSummary>
      <View style={[styles.column, styles.sections]}>
        <MatchesBanner />
        {deal && <RateDeal key={deal.listingId} deal={deal} withTitle />}
        <Segmented
          label={t('people.profile.sections')}
          value={section}
          onChange={setSection}
          options={[
            { value: 'listings', label: t('people.own.listings') },
            { value: 'saved', label: t('people.saved') },
            {
              value: 'following',
              label: t('people.following'),
              badge: newGear,
            },
          ]}
        />
      </View>
    </>
  );
  return <Section header={header} />;
}

export default function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen
      wide={Boolean(me)}
      scroll={!me}
      header={
        <Header logo title={t('nav.profile')} right={<OwnMenu me={me} />} />
      }
    >
      {me ? (
        <>
          <OfflineBanner />
          <OwnProfile me={me} />
        </>
      ) : (
        <SignInPrompt
          icon="person-outline"
          title={t('people.own.visitor')}
          text={t('people.own.visitorText')}
        />
      )}
    </Screen>
  );
}
