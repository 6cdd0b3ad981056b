import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useSavedListings } from '../../hooks/usePeople';
import { EmptyState, ListingGrid } from '../shared';
import useStyles from './profile.styles';

export default function SavedSection({ header }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const noteOf = useCallback(
    ({ status, priceDroppedFrom: was }) =>
      was &&
      status === 'active' &&
      t('people.own.priceDrop', {
        price: format.price(was.price, was.currency),
      }),
    [format, t],
  );
  return (
    <ListingGrid
      list={useSavedListings()}
      header={<View style={styles.chips}>{header}</View>}
      noteOf={noteOf}
      empty={
        <EmptyState
          icon="heart-outline"
          title={t('people.own.noSaves')}
          text={t('people.own.noSavesText')}
          actions={[
            {
              title: t('people.own.findGear'),
              onPress: () =>
                navigation.navigate('FeedTab', { screen: 'Feed', pop: true }),
            },
          ]}
        />
      }
    />
  );
}
