import { snapToGrid } from '../../rules/geo';
import { useLocationStore } from '../context/location';
import { currentPosition, locationPermission } from '../device/position';
import { serverPlaceSearch } from './placeSearch';

/** Moves "Near me" to where the phone is now. It never prompts. */
export async function refreshNearMe() {
  const { mode, place, choose, clear } = useLocationStore.getState();
  if (mode !== 'nearMe') {
    return;
  }
  const stillChosen = () => useLocationStore.getState().place === place;
  try {
    const permission = await locationPermission();
    if (permission === 'denied' && stillChosen()) {
      clear();
    }
    if (permission !== 'granted') {
      return;
    }
    const point = snapToGrid(await currentPosition());
    if (place.unnamed || point.lat !== place.lat || point.lng !== place.lng) {
      const nearest = await serverPlaceSearch.nearest(point);
      if (stillChosen()) {
        choose('nearMe', { ...nearest, ...point });
      }
    }
  } catch {
    // With no fix or no network the last place stays, and with it the stored Feed.
  }
}
