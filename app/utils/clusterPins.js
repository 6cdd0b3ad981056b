import Supercluster from 'supercluster';

const MAX_ZOOM = 17;
const TILE = 512;
const CLUSTER_RADIUS = 56;
// A tapped cluster spreads over this many points, which the smallest phone has free.
const SPREAD = 280;

const MARKER_HEIGHT = 44;

const boundsOfPin = ({ bounds, lat, lng }) =>
  bounds ?? { west: lng, south: lat, east: lng, north: lat };

function boundsOf(pins) {
  const sides = side => pins.map(pin => boundsOfPin(pin)[side]);
  return {
    west: Math.min(...sides('west')),
    south: Math.min(...sides('south')),
    east: Math.max(...sides('east')),
    north: Math.max(...sides('north')),
  };
}

function cameraFor({ west, south, east, north }) {
  const lat = (south + north) / 2;
  const stretch = 1 / Math.cos((lat * Math.PI) / 180);
  const degrees = Math.max(east - west, (north - south) * stretch);
  return {
    lat,
    lng: (west + east) / 2,
    zoom: Math.log2((360 * SPREAD) / TILE / degrees),
  };
}

/** How many points lie between two positions on the screen, sideways and upwards. */
function gapBetween(a, b, zoom) {
  const perDegree = (TILE * 2 ** zoom) / 360;
  const height = ({ lat }) =>
    (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;
  return {
    x: Math.abs(a.lng - b.lng) * perDegree,
    y: Math.abs(height(a) - height(b)) * perDegree,
  };
}

/** Joins groups whose markers would cover each other: a price is wider than a cluster's radius. */
export function withoutOverlaps(groups, zoom, widthOf) {
  const placed = [];
  for (const group of [...groups].sort((a, b) => b.count - a.count)) {
    const width = widthOf(group);
    const host = placed.find(other => {
      const { x, y } = gapBetween(group, other.group, zoom);
      return y < MARKER_HEIGHT && x < (width + other.width) / 2;
    });
    if (host) {
      const { lat, lng, count, pins } = host.group;
      host.group = {
        key: `${lat},${lng}`,
        lat,
        lng,
        count: count + group.count,
        pins: [...pins, ...group.pins],
        splitZoom: 0,
      };
    } else {
      placed.push({ group, width });
    }
  }
  return placed.map(({ group }) => group);
}

/**
 * Groups `{lat, lng, count}` pins for a map view. A pin with a count above 1
 * is a group that the server made, and weighs that much.
 */
export function clusterPins(pins) {
  const index = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE,
    maxZoom: MAX_ZOOM,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  function groupOf({ id, properties, geometry }) {
    const [lng, lat] = geometry.coordinates;
    const members = properties.cluster
      ? index.getLeaves(id, Infinity).map(leaf => leaf.properties.pin)
      : [properties.pin];
    const count = members.reduce((sum, pin) => sum + pin.count, 0);
    return {
      key: count === 1 ? members[0].id : `${lat},${lng}`,
      lat,
      lng,
      count,
      pins: members,
      splitZoom: properties.cluster ? index.getClusterExpansionZoom(id) : 0,
    };
  }

  return ({ west, south, east, north, zoom }) =>
    index
      .getClusters([west, south, east, north], Math.round(zoom))
      .map(groupOf);
}

/**
 * What a tap on a group does at `zoom`: `{bounds}` of its gear, with the `camera` that splits it
 * if any can.
 */
export function openGroup({ pins, splitZoom }, zoom) {
  const bounds = boundsOf(pins);
  // Only the server knows where the gear of its own groups is.
  const needsPins = pins.some(pin => pin.count > 1);
  if (zoom >= MAX_ZOOM || (!needsPins && splitZoom > MAX_ZOOM)) {
    return { bounds };
  }
  const fitted = cameraFor(bounds);
  const closer = Math.max(fitted.zoom, splitZoom, zoom + 1);
  return {
    bounds,
    camera: { ...fitted, zoom: Math.min(MAX_ZOOM, closer) },
  };
}
