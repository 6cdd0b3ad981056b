import { useMutation } from '@tanstack/react-query';
import { availableProviders, signInWith } from '../device/socialSignIn';
import { useConfig } from './useConfig';
import { useSocialSignIn } from './useSignIn';

/** The providers on offer, and a mutation that gives the user, or null if they back out. */
export function useSocialProviders() {
  const { social } = useConfig();
  const { mutateAsync: sendProof } = useSocialSignIn();
  const signIn = useMutation({
    async mutationFn(provider) {
      const proof = await signInWith(provider, social);
      return proof && sendProof({ provider, ...proof });
    },
  });
  return { providers: availableProviders(social), signIn };
}
