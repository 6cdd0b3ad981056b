import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONDITIONS } from '../../../rules/gear/catalogue';
import ChoiceField from './ChoiceField';

export default function ConditionField({ values, errors, change, anchor }) {
  const { t } = useTranslation();
  const selling = values.type === 'sell';
  return (
    <View {...anchor('condition')}>
      <ChoiceField
        label={t('gear.field.condition')}
        choices={CONDITIONS}
        labelOf={condition => t(`gear.condition.${condition}`)}
        required={selling}
        hint={!selling && t('post.form.anyCondition')}
        value={values.condition}
        error={errors.condition}
        onChange={condition => change({ condition })}
      />
    </View>
  );
}
