import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import SimilarGear from '../browse/SimilarGear';
import MessageButton from '../chat/MessageButton';
import ListingMatches from '../matches/ListingMatches';
import CallButton from '../people/CallButton';
import PosterCard from '../people/PosterCard';
import RatePrompt from '../people/RatePrompt';
import OwnerActions from '../posting/OwnerActions';
import HiddenNotice from '../report/HiddenNotice';
import ReportSheet from '../report/ReportSheet';
import { Button, Card, OfflineBanner, Screen, Text } from '../shared';
import Facts from './Facts';
import Gallery from './Gallery';
import Headline from './Headline';
import useStyles from './ListingDetail.styles';
import PlaceCard from './PlaceCard';
import TopBar from './TopBar';

const SOLID_BAR_FROM = 160;

export default function ListingDetail({ listing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const requireSignIn = useRequireSignIn();
  const isOwner = useMe()?.id === listing.ownerId;
  const placeCard = useRef(null);
  const [scrolled, setScrolled] = useState(false);
  const [mapShown, setMapShown] = useState(false);
  const [reporting, setReporting] = useState(false);

  // A map is costly to load, so it waits until it comes into view.
  function showMapIfInView() {
    if (!mapShown) {
      placeCard.current?.measureInWindow(
        (x, y, width) =>
          width > 0 && y < height - SOLID_BAR_FROM && setMapShown(true),
      );
    }
  }

  return (
    <Screen
      wide
      footer={
        isOwner ? (
          <OwnerActions listing={listing} />
        ) : (
          <View style={styles.contact}>
            <View style={styles.message}>
              <MessageButton listing={listing} />
            </View>
            <CallButton userId={listing.ownerId} />
          </View>
        )
      }
    >
      <TopBar listing={listing} isOwner={isOwner} solid={scrolled} />
      <ScrollView
        contentContainerStyle={styles.column}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          setScrolled(nativeEvent.contentOffset.y > SOLID_BAR_FROM);
          showMapIfInView();
        }}
      >
        <Gallery listing={listing} />
        <OfflineBanner />
        <Headline listing={listing} />
        <View style={styles.cards}>
          <HiddenNotice listing={listing} />
          <RatePrompt listing={listing} />
          {isOwner && <ListingMatches listing={listing} />}
          <Facts listing={listing} />
          {Boolean(listing.description) && (
            <Card>
              <Text selectable>{listing.description}</Text>
            </Card>
          )}
          <PosterCard listing={listing} />
          <View ref={placeCard} collapsable={false}>
            <PlaceCard
              listing={listing}
              mapShown={mapShown}
              onShowMap={() => setMapShown(true)}
            />
          </View>
          {!isOwner && <ListingMatches listing={listing} />}
          <SimilarGear listing={listing} />
          {!isOwner && (
            <Button
              variant="plain"
              icon="flag-outline"
              title={t('listing.report')}
              onPress={() => requireSignIn(() => setReporting(true))}
            />
          )}
        </View>
      </ScrollView>
      <ReportSheet
        visible={reporting}
        target={{ type: 'listing', id: listing.id }}
        onClose={() => setReporting(false)}
      />
    </Screen>
  );
}
