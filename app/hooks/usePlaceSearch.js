import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { snapToGrid } from '../../rules/geo';
import { useLocationStore } from '../context/location';
import {
  localPlaceSearch,
  placesNamed,
  serverPlaceSearch,
} from '../service/placeSearch';
import { useDebounced } from './useDebounced';
import { useMe } from './useMe';
import { useOnline } from './useOnline';

export const isSamePlace = (a, b) =>
  Boolean(a && b) && a.lat === b.lat && a.lng === b.lng;

/** The PlaceSearch over the home spot and recent trips. */
function useKnownPlaces() {
  const home = useMe()?.homeSpot;
  const trips = useLocationStore(state => state.recentTrips);
  return useMemo(
    () =>
      localPlaceSearch([
        ...(home ? [home] : []),
        ...trips.filter(trip => !isSamePlace(trip, home)),
      ]),
    [home, trips],
  );
}

/** The best place stays first, and the `busy` ones follow it. A place in both lists keeps its count. */
function withBusy(found, busy) {
  const places = [...found.slice(0, 1), ...busy, ...found.slice(1)];
  return places
    .filter(
      (place, index) =>
        places.findIndex(other => isSamePlace(other, place)) === index,
    )
    .map(place => busy.find(other => isSamePlace(other, place)) ?? place);
}

/** Places for what is being typed, with those of `busiest` that fit. Offline, only those the phone knows. */
export function usePlaceResults(text, busiest = []) {
  const query = useDebounced(text.trim(), 200);
  const near = useLocationStore(state => state.place);
  const known = useKnownPlaces();
  const online = useOnline();
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['places', online, query, near?.lat, near?.lng],
    queryFn: ({ signal }) =>
      (online ? serverPlaceSearch : known).search(query, { near, signal }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    staleTime: online ? Infinity : 0,
  });
  return {
    places: data ? withBusy(data, placesNamed(busiest, query)) : [],
    isSettled: query === text.trim() && Boolean(data) && !isPlaceholderData,
    error,
    retry: refetch,
  };
}

/**
 * Gives `namePoint(point)`: the point as a place, marked `unnamed` where no
 * name can be had. Unless `exact`, the true point never leaves this function.
 */
export function useNamePoint({ exact } = {}) {
  const known = useKnownPlaces();
  const online = useOnline();
  return async ({ lat, lng }) => {
    const point = exact ? { lat, lng } : snapToGrid({ lat, lng });
    const nearest = await (online ? serverPlaceSearch : known)
      .nearest(point)
      .catch(() => known.nearest(point));
    return { ...(nearest ?? { unnamed: true }), ...point };
  };
}

/** `useNamePoint` as a mutation, whose `variables` are the last pin. */
export const useNamePin = options =>
  useMutation({ mutationFn: useNamePoint(options) });
