import L from 'leaflet';
import fineUrl from 'world-atlas/countries-10m.json?url';
import coarseUrl from 'world-atlas/countries-50m.json?url';
import { toShapes } from './outlines';

const TILE = 256;
const FINE_FROM_ZOOM = 7;
const COLORS = {
  light: { land: '#F3F1EA', edge: '#A9BBC9' },
  dark: { land: '#263244', edge: '#475569' },
};

const loading = new Map();

function loadShapes(url) {
  if (!loading.has(url)) {
    const shapes = fetch(url)
      .then(reply => reply.json())
      .then(toShapes);
    shapes.catch(() => loading.delete(url));
    loading.set(url, shapes);
  }
  return loading.get(url);
}

function drawTile(canvas, { x, y, z }, shapes, colors) {
  const [tiles, side] = [2 ** z, canvas.width];
  const pen = canvas.getContext('2d');
  pen.clearRect(0, 0, side, side);
  Object.assign(pen, {
    fillStyle: colors.land,
    strokeStyle: colors.edge,
    lineWidth: side / TILE,
    lineJoin: 'round',
  });
  // Land that runs past 180° shows on the neighbouring copies of the world.
  for (const column of [x - tiles, x, x + tiles]) {
    const touchesTile = ({ left, top, right, bottom }) =>
      right * tiles >= column &&
      left * tiles <= column + 1 &&
      bottom * tiles >= y &&
      top * tiles <= y + 1;
    for (const { rings } of shapes.filter(touchesTile)) {
      pen.beginPath();
      for (const ring of rings) {
        ring.forEach(([east, south], index) =>
          pen[index ? 'lineTo' : 'moveTo'](
            (east * tiles - column) * side,
            (south * tiles - y) * side,
          ),
        );
      }
      pen.fill('evenodd');
      pen.stroke();
    }
  }
}

/** Coasts and borders, drawn from outlines that ship with the app. */
export function landLayer(theme) {
  const layer = L.gridLayer({ tileSize: TILE });
  layer.createTile = tile => {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height =
      TILE * Math.min(2, Math.ceil(devicePixelRatio));
    const draw = url =>
      loadShapes(url).then(shapes =>
        drawTile(canvas, tile, shapes, COLORS[theme]),
      );
    // The coarse coast shows while the fine one loads, and stays if that fails.
    draw(coarseUrl)
      .then(() => tile.z >= FINE_FROM_ZOOM && draw(fineUrl))
      .catch(() => {});
    return canvas;
  };
  return layer;
}
