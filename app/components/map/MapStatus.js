import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { Banner, Icon, Spinner, Text, Touchable } from '../shared';
import { groupText } from './groupText';
import useStyles from './MapArea.styles';

/** What the last search of the map found. A tap on the number opens it as a list. */
export default function MapStatus({ layer, query, hasMoved, onList }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { data, error, isPlaceholderData, refetch } = query;
  const online = useOnline();

  if (error && !data) {
    return (
      <Banner
        tone="danger"
        text={error.message}
        action={{ title: t('common.retry'), onPress: () => refetch() }}
        style={styles.failure}
      />
    );
  }
  if (!data || isPlaceholderData) {
    return (
      online && (
        <View style={styles.status}>
          <Spinner />
        </View>
      )
    );
  }
  if (hasMoved) {
    return null;
  }

  const count = data.pins.reduce((sum, pin) => sum + pin.count, 0);
  if (count === 0 || data.truncated) {
    const nothing = layer === 'gear' ? 'noGear' : 'noPeople';
    return (
      <View role="status" style={styles.status}>
        <Text variant="label" center style={styles.statusText}>
          {t(`browse.map.${data.truncated ? 'truncated' : nothing}`)}
        </Text>
      </View>
    );
  }
  return (
    <Touchable onPress={() => onList(count)} style={styles.status}>
      <Icon name="list" color="accent" />
      <Text variant="label" style={styles.statusText}>
        {t('browse.map.inArea', { found: groupText(layer, count, t) })}
      </Text>
    </Touchable>
  );
}
