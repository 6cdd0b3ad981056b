import { feature } from 'topojson-client';
import { nearestCopy } from './nearestCopy';

// Web Mercator, with the world running from 0 to 1 each way.
function project(lng, lat) {
  const sin = Math.sin((Math.max(-86, Math.min(86, lat)) * Math.PI) / 180);
  return [lng / 360 + 0.5, 0.5 - Math.atanh(sin) / (2 * Math.PI)];
}

// A ring that crosses 180° runs on past it, or it would streak across the map.
function projectRing(ring, startNear) {
  let previous = startNear;
  const points = ring.map(([lng, lat]) => {
    previous = nearestCopy(lng, previous);
    return project(previous, lat);
  });
  const [[firstX], [lastX]] = [points[0], points.at(-1)];
  // Antarctica's coast goes right round, so it is closed below the map's edge.
  return Math.abs(lastX - firstX) > 0.5
    ? [...points, [lastX, 1.1], [firstX, 1.1]]
    : points;
}

function toShape(polygon) {
  const rings = polygon.map(ring => projectRing(ring, polygon[0][0][0]));
  const shape = {
    rings,
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const [x, y] of rings.flat()) {
    shape.left = Math.min(shape.left, x);
    shape.right = Math.max(shape.right, x);
    shape.top = Math.min(shape.top, y);
    shape.bottom = Math.max(shape.bottom, y);
  }
  return shape;
}

/** Each piece of land in a world-atlas file, projected, with its bounding box. */
export const toShapes = atlas =>
  feature(atlas, atlas.objects.countries)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'Polygon'
        ? [geometry.coordinates]
        : geometry.coordinates,
    )
    .map(toShape);
