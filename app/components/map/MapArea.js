import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFiltersStore } from '../../context/filtersStore';
import { useTheme } from '../../context/theme';
import { MapView } from '../../device/MapView';
import { useActivePlace } from '../../hooks/useActivePlace';
import { useMapPins } from '../../hooks/useMapPins';
import { openGroup } from '../../utils/clusterPins';
import { Button, IconButton, useBottomRoom } from '../shared';
import GroupSheet from './GroupSheet';
import useStyles from './MapArea.styles';
import MapControls from './MapControls';
import MapStatus from './MapStatus';
import MiniCard from './MiniCard';
import NearestGearButton from './NearestGearButton';
import { useGroups, useMarkers } from './useMarkers';
import { useSearchedArea } from './useSearchedArea';

const WORLD = { lat: 25, lng: 0, radiusKm: 9000 };
// The mini card, the gap under it and half a pin.
const CARD_ROOM = 160;

const shareBelow = ({ lat }, { south, north }) =>
  (lat - south) / (north - south);

export default function MapArea({ layer, onLayerChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDark, space } = useTheme();
  // The map ends at the tab bar, which would otherwise hide its makers' credit.
  const marginBottom = useBottomRoom() - space.xl;
  const { place, radius } = useActivePlace();
  const filters = useFiltersStore(store => store.filters);
  const map = useRef(null);
  const area = useSearchedArea(JSON.stringify([layer, filters]));
  const { view, searchAfterMove } = area;
  const query = useMapPins(layer, area.bounds, filters);
  const pins = query.data?.pins;
  const isEmpty =
    layer === 'gear' &&
    pins?.length === 0 &&
    !query.isPlaceholderData &&
    !area.hasMoved;
  const [chosen, setChosen] = useState(null);
  const [listed, setListed] = useState(null);
  const [height, setHeight] = useState(0);

  const home = place
    ? { lat: place.lat, lng: place.lng, radiusKm: radius }
    : WORLD;
  const groups = useGroups(pins, layer, view);
  // A pin that left the view, joined a cluster or was sold takes its card with it.
  const chosenPin =
    chosen?.layer === layer &&
    groups.find(group => group.key === chosen.id)?.pins[0];
  const cardOnTop =
    chosenPin &&
    shareBelow(chosenPin, view) < Math.min(0.5, CARD_ROOM / height);
  const card = chosenPin && (
    <MiniCard layer={layer} pin={chosenPin} onClose={() => setChosen(null)} />
  );

  const moveAndSearch = useCallback(
    camera => {
      searchAfterMove();
      map.current.moveTo(camera);
    },
    [searchAfterMove],
  );
  const press = useCallback(
    group => {
      if (group.count === 1) {
        setChosen({ layer, id: group.pins[0].id });
        return;
      }
      const { camera, bounds } = openGroup(group, view.zoom);
      setChosen(null);
      if (camera) {
        moveAndSearch(camera);
      } else {
        setListed({ ...group, bounds });
      }
    },
    [layer, view, moveAndSearch],
  );
  const markers = useMarkers(groups, {
    layer,
    chosenId: chosenPin?.id,
    onPress: press,
  });

  return (
    <View style={[styles.area, { marginBottom }]}>
      <MapControls layer={layer} onLayerChange={onLayerChange} />
      <View
        style={styles.area}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <MapView
          ref={map}
          initialCenter={home}
          initialRadiusKm={home.radiusKm}
          circle={place ? home : undefined}
          markers={markers}
          onViewChange={area.onViewChange}
          onPress={() => setChosen(null)}
          dark={isDark}
          accessibilityLabel={t('browse.map.label')}
          zoomInLabel={t('browse.map.zoomIn')}
          zoomOutLabel={t('browse.map.zoomOut')}
          style={styles.area}
        />
        <View style={styles.top}>
          {cardOnTop && card}
          {area.hasMoved && (
            <Button
              compact
              icon="refresh"
              title={t('browse.map.searchArea')}
              onPress={area.searchHere}
              style={styles.searchArea}
            />
          )}
        </View>
        <View style={styles.bottom}>
          {place && !chosenPin && (
            <IconButton
              variant="floating"
              icon="locate"
              color="accent"
              label={t('browse.map.backTo', { place: place.name })}
              onPress={() => moveAndSearch(home)}
              style={styles.locate}
            />
          )}
          {isEmpty && (
            <NearestGearButton center={view.center} onMove={moveAndSearch} />
          )}
          {!cardOnTop && card}
          {!chosenPin && (
            <MapStatus
              layer={layer}
              query={query}
              hasMoved={area.hasMoved}
              onList={count => setListed({ count, pins, bounds: area.bounds })}
            />
          )}
        </View>
      </View>
      {listed && (
        <GroupSheet
          layer={layer}
          group={listed}
          onClose={() => setListed(null)}
        />
      )}
    </View>
  );
}
