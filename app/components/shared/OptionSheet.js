import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foldText } from '../../../rules/text';
import BottomSheet from './BottomSheet';
import useStyles from './BottomSheet.styles';
import Icon from './Icon';
import { Row } from './Rows';
import SearchField from './SearchField';
import Text from './Text';

/** A Select's options in a sheet, under a field that narrows them if there is a `search`. */
export default function OptionSheet({
  label,
  options,
  chosen,
  search,
  onChoose,
  onClose,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const words = foldText(typed.trim());
  const shown = options.filter(option =>
    foldText(option.label).includes(words),
  );

  return (
    <BottomSheet visible tall={search} title={label} onClose={onClose}>
      {search && (
        <SearchField
          label={t('common.search')}
          placeholder={t('common.search')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => shown.length === 1 && onChoose(shown[0])}
        />
      )}
      {shown.length === 0 ? (
        <Text color="muted">{t('common.noOption')}</Text>
      ) : (
        <View role="radiogroup" aria-label={label} style={styles.actions}>
          {shown.map(option => (
            <Row
              key={option.value}
              role="radio"
              aria-checked={option === chosen}
              title={option.label}
              right={
                option === chosen && <Icon name="checkmark" color="accent" />
              }
              onPress={() => onChoose(option)}
            />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}
