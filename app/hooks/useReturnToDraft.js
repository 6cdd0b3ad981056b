import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftStore } from '../context/drafts';
import {
  currentUserId,
  onAccountChange,
  useSessionStore,
} from '../context/session';
import { formParamsOf } from './useDrafts';
import { useRequireSignIn } from './useRequireSignIn';
import { useToast } from './useToast';

/** When a sign-in ends by itself, says that the drafts are safe, and reopens the form after the next one. */
export function useReturnToDraft() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const toast = useToast();

  useEffect(
    () =>
      onAccountChange(() => {
        if (!useSessionStore.getState().expired) {
          return;
        }
        const { drafts, forms } = useDraftStore.getState();
        const all = Object.values(drafts);
        const open = all.find(({ id }) => forms[id] === 'editing');
        if (open || all.some(({ state }) => state === 'queued')) {
          toast.info(t('post.toast.signInAgain'));
        }
        if (open) {
          requireSignIn(() => {
            if (currentUserId() === open.ownerId) {
              navigation.navigate('PostForm', formParamsOf(open));
            }
          });
        }
      }),
    [navigation, requireSignIn, t, toast],
  );
}
