import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import GoogleMap, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import {
  CIRCLE_COLOR,
  describeView,
  MAX_TILE_ZOOM,
  spanAround,
  toTileZoom,
  useMoveTarget,
} from './mapCamera';

const MOVE_MS = 350;
const MARKER_DRAW_MS = 500;
// iOS hands Google two corners. Neither may lie beyond a pole, and with more
// than half the world between them Google would show the other half.
const MAX_LAT = 85;
const MAX_LNG_SPAN = 170;
const MIDDLE = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }) => ({
  lat: latitude,
  lng: longitude,
});

function regionAround(circle) {
  const { latSpan, lngSpan } = spanAround(circle);
  return {
    ...toCoordinate(circle),
    latitudeDelta: Math.min(
      latSpan,
      2 * Math.max(0, MAX_LAT - Math.abs(circle.lat)),
    ),
    longitudeDelta: Math.min(lngSpan, MAX_LNG_SPAN),
  };
}

function Pin({ marker: { lat, lng, label, onPress, element } }) {
  // A marker is a snapshot of its view. Retaking it each frame drains the
  // battery, so that is done only just after a change.
  const [drawn, setDrawn] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(() => element), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, [element]);
  return (
    <Marker
      coordinate={toCoordinate({ lat, lng })}
      anchor={MIDDLE}
      tracksViewChanges={drawn !== element}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      onPress={onPress && (() => onPress())}
      stopPropagation
    >
      <View collapsable={false}>{element}</View>
    </Marker>
  );
}

export function MapView({
  ref,
  initialCenter,
  initialRadiusKm,
  markers = [],
  circle,
  onViewChange,
  onPress,
  interactive = true,
  dark,
  accessibilityLabel,
  style,
}) {
  const map = useRef(null);
  const hasReported = useRef(false);
  const [ready, setReady] = useState(false);
  const target = useMoveTarget(ref);
  const { width } = useWindowDimensions();
  const theme = dark ? 'dark' : 'light';

  useEffect(() => {
    if (!ready || !target) {
      return;
    }
    if (target.radiusKm) {
      map.current.animateToRegion(regionAround(target), MOVE_MS);
    } else {
      map.current.animateCamera(
        { center: toCoordinate(target), zoom: toTileZoom(target.zoom) },
        { duration: MOVE_MS },
      );
    }
  }, [ready, target]);

  // The event's own region has no zoom, and on Android a wrong span across 180°.
  async function reportView() {
    if (!onViewChange || !map.current) {
      return;
    }
    const [camera, bounds] = await Promise.all([
      map.current.getCamera(),
      map.current.getMapBoundaries(),
      // The map may close before it can answer.
    ]).catch(() => []);
    // Android's map can be ready before it has a size, and then shows a point.
    if (bounds && bounds.northEast.latitude > bounds.southWest.latitude) {
      hasReported.current = true;
      onViewChange(
        describeView({
          southWest: toPoint(bounds.southWest),
          northEast: toPoint(bounds.northEast),
          center: toPoint(camera.center),
          tileZoom: camera.zoom,
        }),
      );
    }
  }

  return (
    <View
      style={[styles.frame, style]}
      pointerEvents={interactive ? 'auto' : 'none'}
    >
      <GoogleMap
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        userInterfaceStyle={theme}
        initialRegion={regionAround({
          ...initialCenter,
          radiusKm: initialRadiusKm,
        })}
        // The world stays wider than the screen, or its bounds would be ambiguous.
        minZoomLevel={Math.floor(Math.log2(width / 256)) + 1}
        maxZoomLevel={MAX_TILE_ZOOM}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => {
          setReady(true);
          reportView();
        }}
        onMapLoaded={() => hasReported.current || reportView()}
        onRegionChangeComplete={reportView}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') {
            onPress?.(toPoint(nativeEvent.coordinate));
          }
        }}
      >
        {circle && (
          <Circle
            center={toCoordinate(circle)}
            radius={circle.radiusKm * 1000}
            strokeWidth={2}
            strokeColor={CIRCLE_COLOR[theme]}
            fillColor={`${CIRCLE_COLOR[theme]}1F`}
          />
        )}
        {markers.map(marker => (
          <Pin key={marker.key} marker={marker} />
        ))}
      </GoogleMap>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
