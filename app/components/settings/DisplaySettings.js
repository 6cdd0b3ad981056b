import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettingsStore } from '../../context/settings';
import { useFormat } from '../../hooks/useFormat';
import { CurrencySelect, Field, RowGroup, Segmented } from '../shared';
import useStyles from './DisplaySettings.styles';

function Choice({ name, values }) {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const label = t(`settings.${name}.label`);
  return (
    <Field label={label}>
      <Segmented
        label={label}
        options={values.map(value => ({
          value,
          label: t(`settings.${name}.${value}`),
        }))}
        value={settings[name]}
        onChange={value => settings.update({ [name]: value })}
      />
    </Field>
  );
}

export default function DisplaySettings() {
  const styles = useStyles();
  const { t } = useTranslation();
  const update = useSettingsStore(settings => settings.update);
  return (
    <RowGroup title={t('settings.display')}>
      <View style={styles.fields}>
        <Choice name="units" values={['km', 'mi']} />
        <Choice name="appearance" values={['system', 'light', 'dark']} />
        <CurrencySelect
          label={t('settings.currency.label')}
          hint={t('settings.currency.hint')}
          value={useFormat().currency}
          onChange={currency => update({ currency })}
        />
      </View>
    </RowGroup>
  );
}
