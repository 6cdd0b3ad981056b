// react-native-maps, as a Google map of 390 by 600 points.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { wrapLongitude } from '../../../rules/geo';

const [WIDTH, HEIGHT, TILE] = [390, 600, 256];
const RADIANS = Math.PI / 180;

const toMercator = latitude =>
  Math.asinh(Math.tan(latitude * RADIANS)) / RADIANS;
const toLatitude = mercator =>
  Math.atan(Math.sinh(mercator * RADIANS)) / RADIANS;

function cameraFor({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  if (Math.abs(latitude) + latitudeDelta / 2 > 90 || longitudeDelta > 180) {
    throw new Error('Google Maps on iOS cannot show this region.');
  }
  const tall = latitudeDelta / Math.cos(latitude * RADIANS);
  const degreesPerPoint = Math.max(longitudeDelta / WIDTH, tall / HEIGHT);
  return {
    center: { latitude, longitude },
    zoom: Math.log2(360 / TILE / degreesPerPoint),
  };
}

function boundariesOf({ center, zoom }) {
  const degreesPerPoint = 360 / TILE / 2 ** zoom;
  const corner = side => ({
    latitude: toLatitude(
      toMercator(center.latitude) + (side * degreesPerPoint * HEIGHT) / 2,
    ),
    longitude: wrapLongitude(
      center.longitude + (side * degreesPerPoint * WIDTH) / 2,
    ),
  });
  return { southWest: corner(-1), northEast: corner(1) };
}

export default function MapView({ ref, children, ...props }) {
  const camera = useRef(cameraFor(props.initialRegion));

  function move(to) {
    const { center, zoom } = { ...camera.current, ...to };
    const allowed = Math.max(
      props.minZoomLevel,
      Math.min(props.maxZoomLevel, zoom),
    );
    camera.current = { center, zoom: allowed };
    props.onRegionChangeComplete();
  }

  useImperativeHandle(ref, () => ({
    animateCamera: move,
    animateToRegion: region => move(cameraFor(region)),
    getCamera: async () => camera.current,
    getMapBoundaries: async () => boundariesOf(camera.current),
  }));
  const onReady = useEffectEvent(() => props.onMapReady());
  useEffect(() => onReady(), []);

  // A test plays the user with fireEvent(map, 'pan' or 'tap', {lat, lng, zoom?}).
  return (
    <View
      accessibilityLabel={props.accessibilityLabel}
      onPan={({ lat, lng, zoom = camera.current.zoom - 1 }) =>
        move({ center: { latitude: lat, longitude: lng }, zoom: zoom + 1 })
      }
      onTap={({ lat, lng }) =>
        props.onPress({
          nativeEvent: { coordinate: { latitude: lat, longitude: lng } },
        })
      }
    >
      {children}
    </View>
  );
}

export const Marker = ({ onPress, ...props }) => (
  <Pressable {...props} onPress={() => onPress?.({ nativeEvent: {} })} />
);

export const Circle = props => <View testID="map-circle" {...props} />;

export const PROVIDER_GOOGLE = 'google';
