import { similarValues } from '../../rules/draftSimilar';
import { valuesOf } from '../../rules/draftValues';
import { snapToGrid } from '../../rules/geo';

// A home spot is snapped already, or is a public base. Any other place may be where the rider stands.
function postablePlace(place, homeSpot) {
  const isHome = place.lat === homeSpot?.lat && place.lng === homeSpot?.lng;
  return isHome ? place : { ...place, ...snapToGrid(place) };
}

/** What the form of a new listing begins with. */
export function startValues({ prefill = {}, homeSpot, activePlace }) {
  if (prefill.similarTo) {
    return similarValues(prefill.similarTo);
  }
  const { brand, model, size } = prefill;
  const place = prefill.location ?? homeSpot ?? activePlace;
  return valuesOf({
    ...prefill,
    title: prefill.title ?? [brand, model, size].filter(Boolean).join(' '),
    location: place && postablePlace(place, homeSpot),
  });
}
