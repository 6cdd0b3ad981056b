import { useTranslation } from 'react-i18next';
import { countFromYear, yearChoices } from '../../utils/facets';
import ChoiceRow from './ChoiceRow';

const YEARS = 7;

/** "This year or newer". A tap replaces the chosen year, so each count is the whole result. */
export default function YearChips({ filters: { yearMin }, facets, onChange }) {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      label={t('gear.field.year')}
      chips={yearChoices(YEARS, yearMin).map(year => ({
        label: t('browse.facet.yearChip', { year }),
        count: facets && countFromYear(facets.yearMin, year),
        selected: year === yearMin,
        onPress: () => onChange({ yearMin: year === yearMin ? null : year }),
      }))}
    />
  );
}
