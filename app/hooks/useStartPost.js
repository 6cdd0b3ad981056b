import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { offerPrefill } from '../service/postPrefill';
import { useRequireSignIn } from './useRequireSignIn';

/**
 * Gives `startPost(prefill?)`, which opens the form, after sign-in if need be.
 * `prefill` holds listing fields as the API names them, or `similarTo`: a form's values to copy.
 */
export function useStartPost() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return useCallback(
    prefill =>
      requireSignIn(() =>
        navigation.navigate('PostForm', { draft: offerPrefill(prefill) }),
      ),
    [navigation, requireSignIn],
  );
}
