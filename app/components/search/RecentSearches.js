import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocationStore } from '../../context/location';
import { useFormat } from '../../hooks/useFormat';
import { useRecentSearches } from '../../hooks/useRecentSearches';
import { pillsOf } from '../../utils/filterPills';
import { Button, Icon, Row, RowGroup, Text } from '../shared';
import useStyles from './SearchScreen.styles';

const SHOWN_AT_FIRST = 4;

export default function RecentSearches({ onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { searches, clear } = useRecentSearches();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? searches : searches.slice(0, SHOWN_AT_FIRST);
  const setRadius = useLocationStore(store => store.setRadius);
  const describe = (filters, radius) =>
    [
      ...pillsOf(filters, { t, format }).map(pill => pill.label),
      radius && format.radius(radius),
    ]
      .filter(Boolean)
      .join(' · ');
  if (searches.length === 0) {
    return null;
  }
  return (
    <View
      role="group"
      aria-label={t('browse.search.recent')}
      style={styles.recent}
    >
      <View style={styles.recentTop}>
        <Text role="heading" aria-level={2} weight="700">
          {t('browse.search.recent')}
        </Text>
        <Button
          compact
          variant="plain"
          title={t('common.clear')}
          aria-label={t('browse.search.clearRecent')}
          onPress={clear}
        />
      </View>
      <RowGroup>
        {shown.map(({ query, filters, radius }) => (
          <Row
            key={query}
            left={<Icon name="time-outline" color="muted" />}
            title={query}
            subtitle={describe(filters, radius)}
            onPress={() => {
              if (radius) {
                setRadius(radius);
              }
              onChoose({ ...filters, q: query });
            }}
          />
        ))}
        {shown.length < searches.length && (
          <Button
            variant="plain"
            title={t('browse.search.allRecent', { count: searches.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </View>
  );
}
