import { mkdirSync, renameSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { INDEX_PATH } from '../server/places/indexFile.js';
import { readTowns } from './gazetteer/geonames.js';
import { mergeSpots, readSpots } from './gazetteer/spots.js';
import { writeIndex } from './gazetteer/writeIndex.js';

const spots = readSpots();
const towns = readTowns();

// A running server keeps reading the old file until the new one is whole.
const draftPath = `${INDEX_PATH}.${process.pid}.tmp`;
mkdirSync(dirname(INDEX_PATH), { recursive: true });
writeIndex(draftPath, mergeSpots(spots, towns));
renameSync(draftPath, INDEX_PATH);

const megabytes = (statSync(INDEX_PATH).size / 1e6).toFixed(1);
console.log(
  `Gazetteer: ${towns.length} towns and ${spots.length} spots, islands and lakes in ${megabytes} MB`,
);
