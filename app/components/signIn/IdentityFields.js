import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '../../../rules/limits';
import { isBusiness, USER_KINDS } from '../../../rules/schemas/account';
import PlaceChooser from '../location/PlaceChooser';
import { Field, FormTextField, Row, RowGroup, Segmented } from '../shared';

/** The form fields `kind`, `displayName` and `homeSpot`. */
export default function IdentityFields({ control }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: spot, fieldState } = useController({
    control,
    name: 'homeSpot',
  });
  const riderSpot = useRef(null);
  const business = isBusiness(kind.value);
  const words = business ? 'auth.business' : 'auth.rider';

  function changeKind(next) {
    // A base is an exact address, which a rider's home spot must never be.
    if (!business) {
      riderSpot.current = spot.value;
    } else if (!isBusiness(next)) {
      spot.onChange(riderSpot.current);
    }
    kind.onChange(next);
  }

  return (
    <>
      <Field label={t('auth.kind')}>
        <Segmented
          label={t('auth.kind')}
          value={kind.value}
          onChange={changeKind}
          options={USER_KINDS.map(value => ({
            value,
            label: t(`gear.kind.${value}`),
          }))}
        />
      </Field>
      <FormTextField
        control={control}
        name="displayName"
        label={t(`${words}.name`)}
        hint={t('auth.nameHint')}
        maxLength={TEXT_LENGTH.displayName.max}
        autoCapitalize="words"
        autoComplete={business ? 'off' : 'name'}
      />
      <Field
        label={t(`${words}.spot`)}
        hint={t(`${words}.spotHint`)}
        error={fieldState.error?.message}
      >
        <RowGroup>
          <Row
            icon={business ? 'storefront-outline' : 'home-outline'}
            title={spot.value?.name ?? t(`${words}.choose`)}
            onPress={() => setChoosing(true)}
          />
        </RowGroup>
      </Field>
      <PlaceChooser
        visible={choosing}
        title={t(`${words}.spot`)}
        initial={spot.value}
        exact={business}
        onChoose={place => {
          spot.onChange(place);
          setChoosing(false);
        }}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
