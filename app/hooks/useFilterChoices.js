import { useTranslation } from 'react-i18next';
import { SORTS } from '../../rules/filters';
import { pillsOf } from '../utils/filterPills';
import { useActivePlace } from './useActivePlace';
import { useFormat } from './useFormat';

export function usePills(filters) {
  const { t } = useTranslation();
  return pillsOf(filters, { t, format: useFormat() });
}

/** The sorts on offer as `{value, label}`, and the one in force. Distance needs a place. */
export function useSorts(filters) {
  const { t } = useTranslation();
  const { place } = useActivePlace();
  const options = SORTS.filter(sort => place || sort !== 'distance').map(
    value => ({ value, label: t(`browse.sort.${value}`) }),
  );
  return {
    options,
    current: options.find(({ value }) => value === filters.sort) ?? options[0],
  };
}
