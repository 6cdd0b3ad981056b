import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { INDEX_PATH } from './indexFile.js';
import { createLabels } from './labels.js';
import { createNearest } from './nearest.js';
import { createSearch } from './search.js';

// Riders name a spot even when a town's centre is this much nearer.
const SPOT_HEAD_START_KM = 1.5;

/** Opens the bundled, read-only index of towns, spots, islands and lakes. */
export function openGazetteer() {
  if (!existsSync(INDEX_PATH)) {
    throw new Error(
      `${INDEX_PATH} is missing. Build it with "node scripts/build-gazetteer.js".`,
    );
  }
  const db = new Database(INDEX_PATH, { readonly: true });
  db.pragma('mmap_size = 67108864');
  const details = db.prepare(`
    SELECT places.name, regions.name AS region, country, countryCode, kind
    FROM places JOIN regions ON regions.id = places.region WHERE places.id = ?`);
  const describe = ({ id, lat, lng }) => ({ ...details.get(id), lat, lng });
  const search = createSearch(db);
  const { nearestWithin, nearestAnywhere } = createNearest(db);

  return {
    search(query, { lat, lng } = {}) {
      const favoured =
        Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng } : null;
      return search(query, favoured).map(describe);
    },
    nearest(point) {
      const town = nearestAnywhere('town', point);
      const spot = nearestWithin('spot', point, town.km + SPOT_HEAD_START_KM);
      return describe(spot ?? town);
    },
    nearestTown: point => describe(nearestAnywhere('town', point)),
    labels: createLabels(db),
    close: () => db.close(),
  };
}
