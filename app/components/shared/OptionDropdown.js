import { useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useTheme } from '../../context/theme';
import { nameDialogAround } from '../../device/accessibility';
import Icon from './Icon';
import useStyles from './OptionDropdown.styles';
import Text from './Text';

const UNREAD = { 'aria-hidden': true };

/**
 * A Select's options in a list that `ref.current.open()` drops from its parent. The library's
 * own trigger has no role and takes no keyboard focus, so it lies unseen and only anchors the list.
 */
export default function OptionDropdown({
  ref,
  label,
  options,
  chosen,
  onChoose,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const anchor = useRef(null);
  const dropdown = useRef(null);
  const [opensUp, setOpensUp] = useState(false);

  useImperativeHandle(ref, () => ({
    // Left alone, the library opens downwards even with room for one option only.
    open() {
      anchor.current.measureInWindow((x, y) => setOpensUp(y > height / 2));
      dropdown.current.open();
    },
  }));

  return (
    <View ref={anchor} collapsable={false} style={styles.anchor}>
      <Dropdown
        ref={dropdown}
        data={options}
        labelField="label"
        valueField="value"
        value={chosen}
        onChange={onChoose}
        dropdownPosition={opensUp ? 'top' : 'auto'}
        autoScroll={false}
        inverted={false}
        selectedTextProps={UNREAD}
        selectedTextStyle={styles.unseen}
        placeholderStyle={styles.unseen}
        flatListProps={{
          accessibilityLabel: undefined,
          ListHeaderComponent: (
            <View ref={view => nameDialogAround(view, label)} />
          ),
        }}
        renderRightIcon={() => null}
        renderItem={option => (
          <View style={styles.option}>
            <Text style={styles.label}>{option.label}</Text>
            {option === chosen && <Icon name="checkmark" color="accent" />}
          </View>
        )}
        activeColor={colors.accentSoft}
        style={styles.trigger}
        containerStyle={styles.list}
      />
    </View>
  );
}
