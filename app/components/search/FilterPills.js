import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePills } from '../../hooks/useFilterChoices';
import { Button, Chip, ChipRow } from '../shared';
import useStyles from './FilterPills.styles';

/** A removable pill for each filter, `except` those that the screen shows in another way. */
export default function FilterPills({
  filters,
  except = [],
  onChange,
  onReset,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const pills = usePills(filters).filter(({ name }) => !except.includes(name));
  if (pills.length === 0) {
    return null;
  }
  return (
    <View
      role="group"
      aria-label={t('browse.filters.active')}
      style={styles.line}
    >
      <ChipRow style={styles.pills}>
        {pills.map(({ key, label, removal }) => (
          <Chip key={key} label={label} onRemove={() => onChange(removal)} />
        ))}
      </ChipRow>
      {onReset && (
        <Button
          compact
          variant="plain"
          title={t('browse.filters.reset')}
          onPress={onReset}
        />
      )}
    </View>
  );
}
