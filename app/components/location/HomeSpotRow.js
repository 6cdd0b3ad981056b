import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../constants/icons';
import { useSessionStore } from '../../context/session';
import { useMe, useUpdateMe } from '../../hooks/useMe';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useToast } from '../../hooks/useToast';
import PlaceChooser from './PlaceChooser';
import PlaceRow from './PlaceRow';

/** Chooses the profile's home spot, after sign-in and after setting one if need be. */
export default function HomeSpotRow({ current, onChoose }) {
  const { t } = useTranslation();
  const me = useMe();
  const requireSignIn = useRequireSignIn();
  const updateMe = useUpdateMe();
  const toast = useToast();
  const [setting, setSetting] = useState(false);

  function chooseOrSet() {
    const { homeSpot } = useSessionStore.getState().user;
    if (homeSpot) {
      onChoose(homeSpot);
    } else {
      setSetting(true);
    }
  }

  function save(homeSpot) {
    setSetting(false);
    updateMe.mutate(
      { homeSpot },
      {
        onSuccess: user => onChoose(user.homeSpot),
        onError: error => toast.error(error.message),
      },
    );
  }

  return (
    <>
      <PlaceRow
        icon={MODE_ICONS.home}
        title={t('place.home')}
        subtitle={
          me?.homeSpot?.name ?? t(me ? 'place.setHome' : 'place.signInForHome')
        }
        current={current}
        disabled={updateMe.isPending}
        onPress={() => requireSignIn(chooseOrSet)}
      />
      <PlaceChooser
        visible={setting}
        title={t('place.home')}
        onChoose={save}
        onClose={() => setSetting(false)}
      />
    </>
  );
}
