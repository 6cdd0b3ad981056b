import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { usesScreenReader } from '../../device/accessibility';
import Field from './Field';
import useStyles from './Field.styles';
import Icon from './Icon';
import OptionDropdown from './OptionDropdown';
import OptionSheet from './OptionSheet';
import Text from './Text';
import Touchable from './Touchable';

export default function Select({
  label,
  options,
  value,
  onChange,
  search,
  hint,
  error,
  style,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dropdown = useRef(null);
  const [inSheet, setInSheet] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? t('common.choose');

  // The dropdown lies under the keyboard, and is a single element to a phone's screen reader.
  async function open() {
    if (search || (await usesScreenReader())) {
      setInSheet(true);
    } else {
      Keyboard.dismiss();
      dropdown.current?.open();
    }
  }

  function choose(option) {
    setInSheet(false);
    onChange(option.value);
  }

  const choices = { label, options, chosen, onChoose: choose };
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View>
        {!search && <OptionDropdown ref={dropdown} {...choices} />}
        <Touchable
          aria-label={`${label}: ${shown}`}
          onPress={open}
          style={[styles.box, Boolean(error) && styles.invalid]}
        >
          <Text
            color={chosen ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.prompt}
          >
            {shown}
          </Text>
          <Icon name="chevron-down" size={18} color="muted" />
        </Touchable>
        {inSheet && (
          <OptionSheet
            {...choices}
            search={search}
            onClose={() => setInSheet(false)}
          />
        )}
      </View>
    </Field>
  );
}
