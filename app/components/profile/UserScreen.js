import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks/usePeople';
import {
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  OfflineBanner,
  Screen,
  Segmented,
} from '../shared';
import AboutSection from './AboutSection';
import GearSection from './GearSection';
import useStyles from './profile.styles';
import ProfileSummary from './ProfileSummary';
import RatingsSection from './RatingsSection';
import UserButtons from './UserButtons';
import UserMenu from './UserMenu';

const SECTIONS = {
  gear: GearSection,
  ratings: RatingsSection,
  about: AboutSection,
};

function Profile({ user, firstSection }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [section, setSection] = useState(
    Object.keys(SECTIONS).includes(firstSection) ? firstSection : 'gear',
  );
  const Section = SECTIONS[section];
  const header = (
    <>
      <ProfileSummary user={user}>
        <UserButtons user={user} />
      </ProfileSummary>
      <View style={[styles.column, styles.sections]}>
        <Segmented
          label={t('people.profile.sections')}
          value={section}
          onChange={setSection}
          options={Object.keys(SECTIONS).map(value => ({
            value,
            label: t(`people.profile.${value}`),
          }))}
        />
      </View>
    </>
  );
  return <Section user={user} header={header} />;
}

export default function UserScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useProfile(route.params.id);
  const isGone = error?.code === 'not_found';
  const user = isGone ? null : data;

  function body() {
    if (user) {
      return <Profile user={user} firstSection={route.params.section} />;
    }
    if (isGone) {
      return (
        <EmptyState
          icon="person-outline"
          title={t('people.profile.gone')}
          text={t('people.profile.goneText')}
          actions={[
            {
              title: t('people.own.findPeople'),
              onPress: () =>
                navigation.popTo('Tabs', {
                  screen: 'FeedTab',
                  params: { screen: 'People', initial: false, pop: true },
                }),
            },
          ]}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <Screen
      wide
      header={
        <Header
          title={t(user ? `gear.kind.${user.kind}` : 'people.profile.title')}
          right={user && <UserMenu user={user} />}
        />
      }
    >
      {user && <OfflineBanner />}
      {body()}
    </Screen>
  );
}
