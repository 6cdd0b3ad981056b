import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  CIRCLE_COLOR,
  describeView,
  MAX_TILE_ZOOM,
  spanAround,
  toTileZoom,
  wrapPoint,
} from '../mapCamera';
import { landLayer } from './landLayer';
import './map.css';
import { MapMarker } from './MapMarker';
import { nearestCopy } from './nearestCopy';
import { townLayer } from './townLayer';

function fitCircle(map, circle, options) {
  const { lat, lng } = circle;
  const { latSpan, lngSpan } = spanAround(circle);
  const corner = side => [
    lat + (side * latSpan) / 2,
    lng + (side * lngSpan) / 2,
  ];
  map.setView([lat, lng], map.getBoundsZoom([corner(-1), corner(1)]), options);
}

function createMap(container, interactive) {
  const map = L.map(container, {
    minZoom: 1,
    maxZoom: MAX_TILE_ZOOM,
    zoomSnap: 0.25,
    zoomControl: false,
    // Leaflet's zoom animation outlives a removed map, and drops moves made during it.
    zoomAnimation: false,
    fadeAnimation: false,
    trackResize: false,
    dragging: interactive,
    touchZoom: interactive,
    doubleClickZoom: interactive,
    scrollWheelZoom: interactive,
    boxZoom: interactive,
    keyboard: interactive,
  });
  map.attributionControl.setPrefix('Natural Earth · GeoNames');
  return map;
}

const viewOf = map =>
  describeView({
    southWest: map.getBounds().getSouthWest(),
    northEast: map.getBounds().getNorthEast(),
    center: map.getCenter(),
    tileZoom: map.getZoom(),
  });

function show(map, layer) {
  layer.addTo(map);
  return () => {
    layer.remove();
  };
}

export function LeafletMap({
  size,
  target,
  initialCenter,
  initialRadiusKm,
  markers = [],
  circle,
  onViewChange,
  onPress,
  interactive = true,
  dark,
  accessibilityLabel,
  zoomInLabel,
  zoomOutLabel,
}) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const [middleLng, setMiddleLng] = useState(initialCenter.lng);
  const theme = dark ? 'dark' : 'light';

  const onMoved = useEffectEvent(({ target: moved }) => {
    setMiddleLng(moved.getCenter().lng);
    onViewChange?.(viewOf(moved));
  });
  const onClick = useEffectEvent(event => onPress?.(wrapPoint(event.latlng)));
  const open = useEffectEvent(() => {
    const opened = createMap(container.current, interactive);
    opened.on({
      moveend: event => onMoved(event),
      click: event => onClick(event),
    });
    fitCircle(opened, { ...initialCenter, radiusKm: initialRadiusKm });
    townLayer(() => viewOf(opened)).addTo(opened);
    return opened;
  });

  useEffect(() => {
    const opened = open();
    setMap(opened);
    return () => opened.remove();
  }, []);

  useEffect(() => {
    map?.invalidateSize();
  }, [map, size]);

  useEffect(
    () => (map ? show(map, landLayer(theme)) : undefined),
    [map, theme],
  );

  useEffect(() => {
    if (!map || !target) {
      return;
    }
    const to = { ...target, lng: nearestCopy(target.lng, map.getCenter().lng) };
    if (to.radiusKm) {
      fitCircle(map, to);
    } else {
      map.setView([to.lat, to.lng], toTileZoom(to.zoom));
    }
  }, [map, target]);

  const { lat, radiusKm } = circle ?? {};
  const lng = circle && nearestCopy(circle.lng, middleLng);
  useEffect(() => {
    if (map && radiusKm) {
      const look = { color: CIRCLE_COLOR[theme], weight: 2, fillOpacity: 0.12 };
      return show(
        map,
        L.circle([lat, lng], {
          ...look,
          radius: radiusKm * 1000,
          interactive: false,
        }),
      );
    }
  }, [map, lat, lng, radiusKm, theme]);

  return (
    <div
      className={`map map-${theme}`}
      role="group"
      aria-label={accessibilityLabel}
    >
      <div ref={container} className="map-canvas" />
      {map &&
        markers.map(({ key, ...marker }) => (
          <MapMarker
            key={key}
            map={map}
            {...marker}
            lng={nearestCopy(marker.lng, middleLng)}
          />
        ))}
      {interactive && zoomInLabel && (
        <div className="map-zoom">
          <button
            type="button"
            aria-label={zoomInLabel}
            onClick={() => map.zoomIn()}
          >
            +
          </button>
          <button
            type="button"
            aria-label={zoomOutLabel}
            onClick={() => map.zoomOut()}
          >
            −
          </button>
        </div>
      )}
    </div>
  );
}
