import { readFileSync } from 'node:fs';

/** The rows of a file of separated values without quoting; "#" starts a comment line. */
export function readRows(url, separator) {
  return readFileSync(url, 'utf8')
    .split(/\r?\n/)
    .filter(line => line && !line.startsWith('#'))
    .map(line => line.split(separator));
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
