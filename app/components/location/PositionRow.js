import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MODE_ICONS } from '../../constants/icons';
import { useTheme } from '../../context/theme';
import {
  canOpenSystemSettings,
  openSystemSettings,
} from '../../device/systemSettings';
import { Banner } from '../shared';
import PlaceRow from './PlaceRow';

/** The row for the phone's own position. `position` comes from usePosition. */
export default function PositionRow({ position, onFound, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <PlaceRow
      icon={MODE_ICONS.nearMe}
      disabled={position.denied || position.isLocating}
      onPress={() => position.locate(onFound)}
      {...props}
      {...(position.denied && { subtitle: t('place.locationOff') })}
      {...(position.isLocating && {
        subtitle: t('place.locating'),
        right: <ActivityIndicator aria-hidden color={colors.accent} />,
      })}
    />
  );
}

/** Says why the position cannot be used, and what to do `instead`. */
export function PositionProblem({ position, instead }) {
  const { t } = useTranslation();
  if (position.denied) {
    const remedy = canOpenSystemSettings ? 'inSettings' : 'inBrowser';
    return (
      <Banner
        tone="warning"
        icon="navigate-circle"
        text={`${t(`place.denied.${remedy}`)} ${instead}`}
        action={
          canOpenSystemSettings && {
            title: t('place.denied.openSettings'),
            onPress: () => openSystemSettings(),
          }
        }
      />
    );
  }
  return position.failure ? (
    <Banner tone="warning" text={`${t('place.noPosition')} ${instead}`} />
  ) : null;
}
