import { useTranslation } from 'react-i18next';
import useStyles from './Field.styles';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import TextField from './TextField';
import Touchable from './Touchable';

/** With `onPress` it only looks like a field, and leads to the screen that searches. */
export default function SearchField({ label, onPress, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const glass = <Icon name="search-outline" color="muted" />;
  if (onPress) {
    return (
      <Touchable
        aria-label={`${label}: ${props.placeholder}`}
        onPress={onPress}
        style={[styles.box, styles.searchBox, props.style]}
      >
        {glass}
        <Text color="muted" numberOfLines={1} style={styles.prompt}>
          {props.placeholder}
        </Text>
      </Touchable>
    );
  }
  return (
    <TextField
      aria-label={label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      boxStyle={styles.searchBox}
      left={glass}
      right={
        Boolean(props.value) && (
          <IconButton
            icon="close-circle"
            color="muted"
            size={18}
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
}
