import L from 'leaflet';
import { serverUrl } from '../../config/settings';
import { nearestCopy } from './nearestCopy';

const LETTER_WIDTH = 7;
const LINE_HEIGHT = 26;

async function fetchTowns({ west, south, east, north }, signal) {
  const bounds = new URLSearchParams({ west, south, east, north });
  const reply = await fetch(`${serverUrl()}/places/labels?${bounds}`, {
    signal,
  });
  return (await reply.json()).items;
}

// Towns come largest first; one whose name would cover another's is left out.
function nameMarkers(map, towns) {
  const taken = [];
  return towns.flatMap(({ name, lat, lng }) => {
    const point = [lat, nearestCopy(lng, map.getCenter().lng)];
    const at = map.latLngToContainerPoint(point);
    const half = [(name.length * LETTER_WIDTH) / 2 + 8, LINE_HEIGHT / 2];
    const box = L.bounds(at.subtract(half), at.add(half));
    if (taken.some(other => other.overlaps(box))) {
      return [];
    }
    taken.push(box);
    const html = Object.assign(document.createElement('span'), {
      ariaHidden: 'true',
    });
    html.dataset.name = name;
    return L.marker(point, {
      icon: L.divIcon({ html, className: 'map-town', iconSize: [4, 4] }),
      pane: 'shadowPane',
      interactive: false,
      keyboard: false,
    });
  });
}

/** Town names from our own server, renewed after each move. */
export function townLayer(currentView) {
  const layer = L.layerGroup();
  let request;
  function renew({ target: map }) {
    request?.abort();
    request = new AbortController();
    fetchTowns(currentView(), request.signal)
      .then(towns => {
        const markers = nameMarkers(map, towns);
        layer.clearLayers();
        markers.forEach(marker => layer.addLayer(marker));
      })
      // Names only help; without a network the last ones stay.
      .catch(() => {});
  }
  layer.getEvents = () => ({ moveend: renew });
  layer.beforeAdd = map => renew({ target: map });
  return layer.on('remove', () => request.abort());
}
