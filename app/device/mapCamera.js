import { useImperativeHandle, useState } from 'react';
import { EARTH_RADIUS_KM, wrapLongitude } from '../../rules/geo';

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
// A circle that touched the map's edges would look cut off.
const MARGIN = 1.1;

export const MAX_TILE_ZOOM = 18;
export const CIRCLE_COLOR = { light: '#0069D9', dark: '#60A5FA' };

// Google and Leaflet count zoom in tiles of 256 points, supercluster in 512.
export const toTileZoom = zoom => Math.min(MAX_TILE_ZOOM, zoom + 1);

/** How many degrees show a whole circle. */
export function spanAround({ lat, radiusKm }) {
  const latSpan = (2 * radiusKm * MARGIN) / KM_PER_DEGREE;
  const lngSpan = latSpan / Math.cos((lat * Math.PI) / 180);
  return { latSpan: Math.min(170, latSpan), lngSpan: Math.min(359, lngSpan) };
}

export const wrapPoint = ({ lat, lng }) => ({
  lat: Math.max(-90, Math.min(90, lat)),
  lng: Math.abs(lng) > 180 ? wrapLongitude(lng) : lng,
});

/** What `onViewChange` gets. West lies beyond east across 180°. */
export function describeView({ southWest, northEast, center, tileZoom }) {
  const wholeWorld = northEast.lng - southWest.lng >= 360;
  const [from, to] = [southWest, northEast].map(wrapPoint);
  return {
    west: wholeWorld ? -180 : from.lng,
    south: from.lat,
    east: wholeWorld ? 180 : to.lng,
    north: to.lat,
    // Rounded, or a move to zoom 9 could come back as 8.999.
    zoom: Math.max(0, Math.round((tileZoom - 1) * 100) / 100),
    center: wrapPoint(center),
  };
}

/** Gives `ref` its moveTo. The last target waits here until the map is ready. */
export function useMoveTarget(ref) {
  const [target, setTarget] = useState(null);
  useImperativeHandle(ref, () => ({ moveTo: to => setTarget({ ...to }) }), []);
  return target;
}
