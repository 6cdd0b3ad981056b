/** "30 listings" or "3 schools and shops". */
export const groupText = (layer, count, t) =>
  t(layer === 'gear' ? 'feed.listings' : 'browse.map.bases', { count });
