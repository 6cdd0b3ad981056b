import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../constants/icons';
import { useActivePlace } from '../../hooks/useActivePlace';
import { useMe } from '../../hooks/useMe';
import { isSamePlace } from '../../hooks/usePlaceSearch';
import { usePosition } from '../../hooks/usePosition';
import { Banner, Overlay, RowGroup } from '../shared';
import PlaceFinder from './PlaceFinder';
import PlaceRow from './PlaceRow';
import PositionRow, { PositionProblem } from './PositionRow';

function Choices({ title, initial, exact, allowUnnamed, onChoose, onClose }) {
  const { t } = useTranslation();
  const home = useMe()?.homeSpot;
  const { place: activePlace } = useActivePlace();
  const position = usePosition({ exact });
  const [unnamed, setUnnamed] = useState(false);
  const choose = ({ name, lat, lng, countryCode }) =>
    onChoose({ name, lat, lng, countryCode });

  function choosePosition(place) {
    if (!place.unnamed) {
      choose(place);
    } else if (allowUnnamed) {
      onChoose({ ...place, name: t('place.myPosition') });
    } else {
      setUnnamed(true);
    }
  }

  return (
    <PlaceFinder
      title={title}
      current={initial}
      mapStart={initial ?? home ?? activePlace}
      exact={exact}
      onChoose={choose}
      onClose={onClose}
      shortcuts={
        <>
          <RowGroup>
            <PositionRow
              title={t('place.myPosition')}
              subtitle={t(exact ? 'place.exact' : 'place.rounded')}
              position={position}
              onFound={choosePosition}
            />
            {home && (
              <PlaceRow
                icon={MODE_ICONS.home}
                title={t('place.home')}
                subtitle={home.name}
                current={isSamePlace(home, initial)}
                onPress={() => choose(home)}
              />
            )}
          </RowGroup>
          <PositionProblem
            position={position}
            instead={t('place.searchInstead')}
          />
          {unnamed && <Banner tone="warning" text={t('place.cannotName')} />}
        </>
      }
    />
  );
}

/** Asks for one place, for a form. The caller closes it after `onChoose`. */
export default function PlaceChooser({ visible, ...props }) {
  return (
    <Overlay label={props.title} visible={visible} onClose={props.onClose}>
      <Choices {...props} />
    </Overlay>
  );
}
