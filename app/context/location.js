import { DEFAULT_RADIUS_KM } from '../../rules/geo';
import { persistedStore } from './persistedStore';

const RECENT_TRIPS = 6;

const withTrip = (trips, place) =>
  [
    place,
    ...trips.filter(trip => trip.lat !== place.lat || trip.lng !== place.lng),
  ].slice(0, RECENT_TRIPS);

export const useLocationStore = persistedStore('location', set => ({
  mode: null,
  place: null,
  radius: DEFAULT_RADIUS_KM,
  recentTrips: [],
  choose: (mode, place, radius) =>
    set(state => ({
      mode,
      place,
      radius: radius ?? state.radius,
      recentTrips:
        mode === 'trip'
          ? withTrip(state.recentTrips, place)
          : state.recentTrips,
    })),
  setRadius: radius => set({ radius }),
  clear: () => set({ mode: null, place: null }),
}));
