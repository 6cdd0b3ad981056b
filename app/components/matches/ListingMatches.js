import { useTranslation } from 'react-i18next';
import { useListingMatches } from '../../hooks/useMatches';
import { useMe } from '../../hooks/useMe';
import GearRail from '../browse/GearRail';
import { Banner } from '../shared';
import WantedBy from './WantedBy';

function FittingGear({ listing, isOwner }) {
  const { t } = useTranslation();
  const list = useListingMatches(listing);
  if (list.items.length > 0) {
    return (
      <GearRail
        title={t('matches.fitting')}
        listings={list.items}
        onEndReached={list.loadMore}
      />
    );
  }
  return isOwner && list.firstPage ? (
    <Banner icon="notifications" text={t('matches.willTell')} />
  ) : null;
}

function Demand({ listing }) {
  const list = useListingMatches(listing);
  return list.items.length > 0 ? <WantedBy list={list} /> : null;
}

/** The gear that fits a Wanted listing or, for a seller, the riders who want theirs. */
export default function ListingMatches({ listing }) {
  const isOwner = useMe()?.id === listing.ownerId;
  if (listing.status !== 'active') {
    return null;
  }
  if (listing.type === 'wanted') {
    return <FittingGear listing={listing} isOwner={isOwner} />;
  }
  return isOwner ? <Demand listing={listing} /> : null;
}
