import { CURRENCIES } from '../../../rules/money/currencies';
import { useFormat } from '../../hooks/useFormat';
import Select from './Select';

/** A Select of every currency, the likeliest first. `local` is that of a place at hand. */
export default function CurrencySelect({ local, value, ...props }) {
  const { currency: own } = useFormat();
  const codes = new Set([value, local, own, 'EUR', 'USD', ...CURRENCIES]);
  const options = [...codes]
    .filter(Boolean)
    .map(code => ({ value: code, label: code }));
  return <Select search options={options} value={value} {...props} />;
}
