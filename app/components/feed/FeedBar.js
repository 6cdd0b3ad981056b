import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { Icon, SearchField, Text, Touchable } from '../shared';
import useStyles from './FeedBar.styles';

const DOORS = [
  { route: 'Browse', icon: 'grid-outline', label: 'feed.browse' },
  { route: 'People', icon: 'people-outline', label: 'feed.people' },
];

/** The ways to Search, Browse and People, which stay put while the Feed scrolls. */
export default function FeedBar() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('common.search')}
        placeholder={t('feed.searchHint')}
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      />
      {DOORS.map(({ route, icon, label }) => (
        <Touchable
          key={route}
          aria-label={t(label)}
          onPress={() => navigation.navigate(route)}
          style={styles.door}
        >
          <Icon name={icon} size={21} color="accent" />
          <Text
            variant="small"
            weight="600"
            color="accent"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
