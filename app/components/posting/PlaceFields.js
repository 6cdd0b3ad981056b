import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII_KM } from '../../../rules/geo';
import { useFormat } from '../../hooks/useFormat';
import PlaceChooser from '../location/PlaceChooser';
import { Card, Field, Row } from '../shared';
import ChoiceField from './ChoiceField';
import useStyles from './PostForm.styles';

export default function PlaceFields({ values, errors, change, anchor }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const label = t('post.form.location');
  const name = values.location?.name ?? t('post.form.choosePlace');
  return (
    <View {...anchor('location', 'radius')}>
      <Card style={styles.section}>
        <Field
          label={label}
          hint={t(
            values.location?.unnamed
              ? 'post.form.unnamedHint'
              : 'post.form.locationHint',
          )}
          error={errors.location}
        >
          <Row
            aria-label={`${label}: ${name}`}
            icon="location-outline"
            title={name}
            onPress={() => setChoosing(true)}
            style={styles.flush}
          />
        </Field>
        {values.type === 'wanted' && (
          <ChoiceField
            required
            label={t('post.form.radius')}
            hint={t('post.form.radiusHint')}
            choices={RADII_KM}
            labelOf={format.radius}
            value={values.radius}
            error={errors.radius}
            onChange={radius => change({ radius })}
          />
        )}
      </Card>
      <PlaceChooser
        allowUnnamed
        visible={choosing}
        title={label}
        initial={values.location}
        onChoose={location => {
          change({ location });
          setChoosing(false);
        }}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}
