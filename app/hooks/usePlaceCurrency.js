import { useQuery } from '@tanstack/react-query';
import { currencyOfCountry } from '../../rules/money/currencies';
import { persistedStore } from '../context/persistedStore';
import { api } from '../service/api';

const REMEMBERED = 20;

const useCountries = persistedStore('countries', () => ({ known: [] }));

// Coarse on purpose: this outlives a sign-out.
const keyOf = ({ name, lat, lng }) =>
  `${name} ${Math.round(lat)} ${Math.round(lng)}`;

async function lookUp(place, signal) {
  const { lat, lng } = place;
  const { countryCode } = await api.get(
    '/places/nearest',
    { lat, lng },
    { signal },
  );
  useCountries.setState(({ known }) => ({
    known: [{ key: keyOf(place), countryCode }, ...known].slice(0, REMEMBERED),
  }));
  return countryCode;
}

/** The currency of a place's country, remembered for use offline; null while unknown. */
export function usePlaceCurrency(place) {
  const key = place && keyOf(place);
  const remembered = useCountries(
    ({ known }) => known.find(entry => entry.key === key)?.countryCode,
  );
  const countryCode = place?.countryCode ?? remembered;
  useQuery({
    queryKey: ['country', key],
    queryFn: ({ signal }) => lookUp(place, signal),
    enabled: Boolean(place) && !countryCode,
  });
  return countryCode ? currencyOfCountry(countryCode) : null;
}
