import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Text from './Text';

/** The price as posted, and a foreign one also in the viewer's currency. */
export default function Price({ listing, variant = 'heading', ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { price, currency, type } = listing;
  if (!price) {
    return null;
  }
  const posted = format.price(price, currency);
  const approximate = format.approximatePrice(price, currency);
  return (
    <Text variant={variant} color="accent" {...props}>
      {type === 'wanted' ? t('common.upTo', { price: posted }) : posted}
      {approximate && ' '}
      {approximate && (
        <Text variant={variant === 'display' ? 'body' : 'small'} color="accent">
          {approximate.replace(' ', '\u00A0')}
        </Text>
      )}
    </Text>
  );
}
