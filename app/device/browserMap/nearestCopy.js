/** The world repeats sideways: the copy of `lng` that lies nearest to `near`. */
export const nearestCopy = (lng, near) =>
  lng + 360 * Math.round((near - lng) / 360);
