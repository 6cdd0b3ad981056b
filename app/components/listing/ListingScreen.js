import { useTranslation } from 'react-i18next';
import { useListing } from '../../hooks/useListing';
import {
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  Screen,
} from '../shared';
import ListingDetail from './ListingDetail';

export default function ListingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { listing, isGone, error, retry } = useListing(route.params.id);
  if (listing) {
    return <ListingDetail listing={listing} />;
  }
  const toFeed = () =>
    navigation.popTo('Tabs', { screen: 'FeedTab', params: { screen: 'Feed' } });
  return (
    <Screen scroll header={<Header title={t('listing.title')} />}>
      {isGone && (
        <EmptyState
          title={t('listing.gone.title')}
          text={t('listing.gone.text')}
          actions={[{ title: t('listing.gone.findOther'), onPress: toFeed }]}
        />
      )}
      {error && !isGone && <ErrorState error={error} onRetry={retry} />}
      {!error && <LoadingState />}
    </Screen>
  );
}
