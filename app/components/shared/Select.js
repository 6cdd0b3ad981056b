import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { foldText } from '../../../rules/text';
import { useTheme } from '../../context/theme';
import Field from './Field';
import useFieldStyles from './Field.styles';
import Icon from './Icon';
import SearchField from './SearchField';
import useStyles from './Select.styles';
import Text from './Text';
import Touchable from './Touchable';

const UNREAD = { 'aria-hidden': true };

const matches = (typed, label) => foldText(label).includes(foldText(typed));

/**
 * The library's own trigger has no role and takes no keyboard focus, so it
 * lies unseen behind ours and only anchors the list.
 */
export default function Select({
  label,
  hideLabel,
  options,
  value,
  onChange,
  placeholder,
  search,
  hint,
  error,
  disabled,
  style,
}) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const dropdown = useRef(null);
  const frame = useRef(null);
  const { height } = useWindowDimensions();
  const [opensUp, setOpensUp] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');

  // Left alone, the library opens downwards even with room for one option only.
  function open() {
    frame.current.measureInWindow((x, y) => setOpensUp(y > height / 2));
    dropdown.current.open();
  }

  return (
    <Field label={!hideLabel && label} hint={hint} error={error} style={style}>
      <View ref={frame} collapsable={false}>
        <View style={styles.anchor}>
          <Dropdown
            ref={dropdown}
            data={options}
            labelField="label"
            valueField="value"
            value={chosen}
            onChange={option => onChange(option.value)}
            mode={search ? 'modal' : 'default'}
            dropdownPosition={opensUp && !search ? 'top' : 'auto'}
            autoScroll={false}
            inverted={false}
            selectedTextProps={UNREAD}
            selectedTextStyle={styles.unseen}
            placeholderStyle={styles.unseen}
            search={search}
            searchQuery={matches}
            renderInputSearch={onSearch => (
              <SearchField
                label={t('common.search')}
                placeholder={t('common.search')}
                onChangeText={onSearch}
                style={styles.search}
              />
            )}
            renderRightIcon={() => null}
            renderItem={option => (
              <View style={styles.option}>
                <Text style={fieldStyles.prompt}>{option.label}</Text>
                {option === chosen && <Icon name="checkmark" color="accent" />}
              </View>
            )}
            activeColor={colors.accentSoft}
            backgroundColor={search ? colors.backdrop : undefined}
            style={styles.trigger}
            containerStyle={[styles.list, search && styles.searchList]}
          />
        </View>
        <Touchable
          aria-label={`${label}: ${shown}`}
          disabled={disabled}
          onPress={open}
          style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}
        >
          <Text
            color={chosen ? 'text' : 'muted'}
            numberOfLines={1}
            style={fieldStyles.prompt}
          >
            {shown}
          </Text>
          <Icon name="chevron-down" size={18} color="muted" />
        </Touchable>
      </View>
    </Field>
  );
}
