import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

const OWN_QUERIES = ['profile', 'own', 'saved', 'following', 'deals'];

/** A tab stays mounted, so it asks again for what others may have changed meanwhile. */
export function useRefreshProfileOnReturn() {
  const navigation = useNavigation();
  const client = useQueryClient();
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        client.invalidateQueries(
          {
            queryKey: ['listings'],
            predicate: ({ queryKey }) => OWN_QUERIES.includes(queryKey[1]),
          },
          { cancelRefetch: false },
        ),
      ),
    [client, navigation],
  );
}
