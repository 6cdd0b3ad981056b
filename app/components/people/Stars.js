import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_STARS } from '../../../rules/schemas/people';
import { Icon, IconButton } from '../shared';
import useStyles from './Stars.styles';

const COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);
const iconAt = (count, value) => (count <= value ? 'star' : 'star-outline');

export function Stars({ value }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('people.rating.stars', { count: value })}
      style={styles.stars}
    >
      {COUNTS.map(count => (
        <Icon key={count} name={iconAt(count, value)} size={15} color="star" />
      ))}
    </View>
  );
}

export function StarPicker({ label, value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {COUNTS.map(count => (
        <IconButton
          key={count}
          role="radio"
          aria-checked={count === value}
          label={t('people.rating.stars', { count })}
          icon={iconAt(count, value)}
          size={36}
          color="star"
          onPress={() => onChange(count)}
        />
      ))}
    </View>
  );
}
