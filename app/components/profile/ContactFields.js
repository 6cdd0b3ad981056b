import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField, RowGroup, Text, ToggleRow } from '../shared';

/** The form fields `phone`, `showPhone` and `website`. */
export default function ContactFields({ control }) {
  const { t } = useTranslation();
  const { field: showPhone } = useController({ control, name: 'showPhone' });
  return (
    <>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {t('people.edit.contact')}
        </Text>
        <Text variant="caption">{t('people.edit.contactText')}</Text>
      </View>
      <FormTextField
        control={control}
        name="phone"
        label={t('people.edit.phone')}
        hint={t('people.edit.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <RowGroup>
        <ToggleRow
          icon="call-outline"
          title={t('people.edit.showPhone')}
          subtitle={t('people.edit.showPhoneText')}
          value={showPhone.value}
          onChange={showPhone.onChange}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="website"
        label={t('people.website')}
        hint={t('people.edit.websiteHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
