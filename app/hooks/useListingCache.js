import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { listingKey, queryClient } from '../service/queryClient';

/** Gives `open(listing)`, which shows the listing at once from what its card knew. */
export function useOpenListing() {
  const navigation = useNavigation();
  return useCallback(
    listing => {
      queryClient.setQueryData(
        listingKey(listing.id),
        known => ({ ...known, ...listing }),
        { updatedAt: 0 },
      );
      navigation.navigate('Listing', { id: listing.id });
    },
    [navigation],
  );
}
