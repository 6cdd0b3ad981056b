import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { Fragment, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { onAccountChange, useSessionStore } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useKeepLanguage } from '../../hooks/useAccount';
import { useKeepMeFresh, useMe } from '../../hooks/useMe';
import { useKeepNearMeFresh } from '../../hooks/usePosition';
import LiveConnection from '../chat/LiveConnection';
import DraftPublisher from '../posting/DraftPublisher';
import ConsentPrompt from '../settings/ConsentPrompt';
import { linking } from './linking';
import RootStack from './RootStack';

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [colors, isDark]);
}

/** Closes every screen of an account that has left, so the next one sees none of them. */
function useResetOnSignOut(navigation) {
  useEffect(
    () =>
      onAccountChange((userId, previousUserId) => {
        if (previousUserId && navigation.isReady()) {
          const names = useSessionStore.getState().expired
            ? ['Tabs', 'SignIn']
            : ['Tabs'];
          navigation.resetRoot({
            index: names.length - 1,
            routes: names.map(name => ({ name })),
          });
        }
      }),
    [navigation],
  );
}

export default function Navigation() {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef();
  const me = useMe();
  useKeepMeFresh();
  useKeepNearMeFresh();
  useKeepLanguage();
  useResetOnSignOut(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <RootStack />
      <Fragment key={me?.id}>
        <LiveConnection />
        <DraftPublisher />
      </Fragment>
      <ConsentPrompt />
    </NavigationContainer>
  );
}
