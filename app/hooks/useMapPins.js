import { useQuery } from '@tanstack/react-query';
import { api } from '../service/api';
import { useFormat } from './useFormat';

const withPins = ({ items, truncated }) => ({
  pins: items.map(person => ({ ...person, count: 1 })),
  truncated,
});

/** `{pins, truncated?}` of the gear, or of the schools and shops, within `bounds`. */
export function useMapPins(layer, bounds, { sort, ...filters }) {
  const { currency } = useFormat();
  const gearParams = { ...filters, ...bounds, currency };
  const source =
    layer === 'gear'
      ? {
          queryKey: ['listings', 'map', gearParams],
          queryFn: ({ signal }) =>
            api.get('/listings/map', gearParams, { signal }),
        }
      : {
          queryKey: ['listings', 'bases', bounds],
          queryFn: ({ signal }) =>
            api.get('/users/map', bounds, { signal }).then(withPins),
        };
  return useQuery({
    ...source,
    enabled: Boolean(bounds),
    // The last pins stay up while new ones load, but not those of the other layer.
    placeholderData: (data, query) =>
      query?.queryKey[1] === source.queryKey[1] ? data : undefined,
  });
}
